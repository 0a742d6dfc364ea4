import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../addresses';

export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

/** Makes the loopback servers on `ports` reachable at `address` too, until this process ends. */
export function forwardPorts(address: string, ports: number[]): void {
  for (const port of ports) {
    createServer((socket) =>
      pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy()),
    )
      .listen(port, address)
      .unref();
  }
}
