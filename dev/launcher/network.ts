import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../stackPorts';
import type { StopService } from './lifecycle';
import { SetupError } from './prerequisites';

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that holds it, or set DAYLIT_PORT_OFFSET=100.`,
      );
    }
  }
}

export async function listenOnLoopback(server: net.Server, port: number): Promise<StopService> {
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return async () => {
    for (const socket of sockets) socket.destroy();
    await once(server.close(), 'close');
  };
}

export function forwardPort(sourcePort: number, targetPort: number): Promise<StopService> {
  const server = net.createServer((client) => {
    pipeline(client, net.connect(targetPort, LOOPBACK_HOST), client, () => client.destroy());
  });
  return listenOnLoopback(server, sourcePort);
}
