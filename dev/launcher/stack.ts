import path from 'node:path';
import { getStackPorts, type StackName } from '../stackPorts';

/** npm scripts run in the repository root; child processes inherit it through the environment. */
export const ROOT_DIRECTORY = process.env.DAYLIT_ROOT ?? process.cwd();

const PORT_OFFSET = Number(process.env.DAYLIT_PORT_OFFSET ?? 0);

export type Stack = ReturnType<typeof getStack>;

/** The ports and directories of one set of emulators and simulated services. */
export function getStack(name: StackName) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'out', name);
  const dataDirectory =
    name === 'dev' ? path.join(ROOT_DIRECTORY, '.dev-data') : path.join(outputDirectory, 'data');
  return {
    name,
    ports: getStackPorts(name, PORT_OFFSET),
    outputDirectory,
    logFile: path.join(outputDirectory, 'emulators.log'),
    dataDirectory,
    mediaDirectory: path.join(dataDirectory, 'media'),
    clockFile: path.join(dataDirectory, 'clock-offset'),
    exportDirectory: path.join(dataDirectory, 'emulators'),
  };
}

/** The environment from which a child process reads its stack with `getInheritedStack`. */
export function getChildEnvironment(stack: Stack): NodeJS.ProcessEnv {
  return { ...process.env, DAYLIT_ROOT: ROOT_DIRECTORY, DAYLIT_STACK: stack.name };
}

export function getInheritedStack(): Stack {
  return getStack((process.env.DAYLIT_STACK ?? 'dev') as StackName);
}
