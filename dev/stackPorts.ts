export const PROJECT_ID = 'demo-daylit';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

const FIRST_PORT_BY_STACK = { dev: 5200, test: 5220, bench: 5240 } as const;

export type StackName = keyof typeof FIRST_PORT_BY_STACK;
export type StackPorts = ReturnType<typeof getStackPorts>;

/** `offset` shifts every TCP port, so that several checkouts can run on one machine. */
export function getStackPorts(stackName: StackName, offset = 0) {
  const firstPort = FIRST_PORT_BY_STACK[stackName] + offset;
  return {
    app: firstPort,
    secondApp: firstPort + 1,
    console: firstPort + 2,
    devApi: firstPort + 3,
    smtp: firstPort + 4,
    auth: firstPort + 5,
    firestore: firstPort + 6,
    firestoreWebsocket: firstPort + 7,
    functions: firstPort + 8,
    hub: firstPort + 9,
    logging: firstPort + 10,
    eventarc: firstPort + 11,
    tasks: firstPort + 12,
    contractDevApi: firstPort + 13,
    contractSmtp: firstPort + 14,
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Pages use the host name `localhost` because WebAuthn rejects an IP address as relying party. */
export function getPageUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function getFunctionUrl(ports: StackPorts, functionName: string): string {
  return `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
