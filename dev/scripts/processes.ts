import { spawn } from 'node:child_process';
import type { Writable } from 'node:stream';

import {
  type ConcurrentlyResult,
  createConcurrently,
  KillOnSignal,
  KillOthers,
  LogError,
  LogExit,
  Logger,
  LogOutput,
} from 'concurrently';
import waitOn from 'wait-on';

import { LOOPBACK_HOST } from '../addresses';

const STARTUP_TIMEOUT_MS = 300_000;

export interface ServerProcess {
  name: string;
  command: string;
  env: Record<string, string>;
  /** The ports that the process opens. They must be free before it starts. */
  ports: number[];
  /** A URL that answers with a status other than 404 once the process is ready. */
  readinessUrl?: string;
}

export interface ProcessGroup {
  /** Resolves once every process has ended. When one ends, the others are stopped. */
  exit: Promise<void>;
  stop: () => Promise<void>;
}

async function assertPortIsFree(port: number): Promise<void> {
  try {
    await waitOn({
      resources: [`tcp:${LOOPBACK_HOST}:${port}`],
      reverse: true,
      window: 0,
      timeout: 5_000,
    });
  } catch {
    throw new Error(`Port ${port} is in use. Stop the other \`npm run dev\` or test run first.`);
  }
}

/**
 * A second SIGINT makes the Firebase CLI quit without saving its data. Each process therefore gets
 * its own process group, which the terminal's Ctrl-C does not reach, and exactly one signal.
 */
function spawnProcesses(processes: ServerProcess[], outputStream: Writable): ConcurrentlyResult {
  const logger = new Logger({});
  const signalledPids = new Set<number>();
  return createConcurrently(processes, {
    logger,
    outputStream,
    controllers: [
      new LogError({ logger }),
      new LogOutput({ logger }),
      new LogExit({ logger }),
      new KillOnSignal({ process }),
      new KillOthers({ logger, conditions: ['failure', 'success'], killSignal: 'SIGINT' }),
    ],
    spawn: (command, options) =>
      spawn(`exec ${command}`, { ...options, shell: true, detached: true }),
    kill: (pid) => {
      if (!signalledPids.has(pid)) process.kill(-pid, 'SIGINT');
      signalledPids.add(pid);
    },
  });
}

/** Starts `processes` and resolves when all are ready. */
export async function startProcesses(
  processes: ServerProcess[],
  outputStream: Writable,
): Promise<ProcessGroup> {
  const ports = processes.flatMap((serverProcess) => serverProcess.ports);
  await Promise.all(ports.map(assertPortIsFree));

  const { commands, result } = spawnProcesses(processes, outputStream);
  const exit = Promise.allSettled([result]).then(() => undefined);
  const readiness = waitOn({
    resources: [
      ...ports.map((port) => `tcp:${LOOPBACK_HOST}:${port}`),
      ...processes.flatMap(({ readinessUrl }) => readinessUrl ?? []),
    ],
    validateStatus: (status) => status !== 404,
    simultaneous: 1,
    timeout: STARTUP_TIMEOUT_MS,
  });
  const isReady = await Promise.race([readiness.then(() => true), exit.then(() => false)]);
  if (!isReady)
    throw new Error(
      `A process ended during startup: ${processes.map(({ name }) => name).join(', ')}`,
    );

  return {
    exit,
    stop: () => {
      commands.forEach((command) => command.kill('SIGINT'));
      return exit;
    },
  };
}
