import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { SetupError } from './prerequisites';
import type { OnStop } from './runScript';

const LOG_DIRECTORY = '.dev-data/logs';

export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

interface ServiceOptions {
  name: string;
  command: [string, ...string[]];
  environment: NodeJS.ProcessEnv;
  readyPattern: RegExp;
  /** Lines to show in the terminal. All of them go to the service's log file. */
  echoPattern?: RegExp;
}

function stopWithScript(child: ChildProcess, onStop: OnStop): void {
  onStop(async () => {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
}

/** The Firebase CLI leaves a child running when it is stopped while it reloads the functions. */
function killProcessGroup({ pid }: ChildProcess): void {
  try {
    if (pid !== undefined) process.kill(-pid, 'SIGKILL');
  } catch (error) {
    const isGroupEmpty = error instanceof Error && 'code' in error && error.code === 'ESRCH';
    if (!isGroupEmpty) throw error;
  }
}

/** Resolves once the service is ready. If it exits on its own, the script fails. */
export function startService(options: ServiceOptions, onStop: OnStop): Promise<void> {
  const [command, ...commandArguments] = options.command;
  const logPath = `${LOG_DIRECTORY}/${options.name}.log`;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const log = createWriteStream(logPath);
  // Detached, so that Ctrl+C reaches it once, from us: a second SIGINT makes the emulators skip saving their data.
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });

  function reportExit(): never {
    throw new SetupError(`${options.name} stopped unexpectedly; see ${logPath}.`);
  }
  child.on('exit', reportExit);
  onStop(() => killProcessGroup(child));
  stopWithScript(child, onStop);
  onStop(() => void child.off('exit', reportExit));

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (options.echoPattern?.test(line)) console.log(line);
        if (options.readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs a command in this terminal and returns whether it succeeded. */
export async function runCommand(
  [command, ...commandArguments]: [string, ...string[]],
  onStop: OnStop,
  options: { cwd?: string; environment?: NodeJS.ProcessEnv } = {},
): Promise<boolean> {
  const child = spawn(command, commandArguments, {
    cwd: options.cwd,
    env: { ...process.env, ...options.environment },
    stdio: 'inherit',
  });
  stopWithScript(child, onStop);
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}
