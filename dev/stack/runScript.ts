import { SetupError } from './prerequisites';

export type StopService = () => Promise<unknown> | void;
/** Registers a service to stop when the script ends. Services stop in reverse order. */
export type OnStop = (stop: StopService) => void;

/** Runs `main`, then stops what it started: when it returns its exit code, when it fails, or on Ctrl+C. */
export function runScript(main: (onStop: OnStop) => Promise<number>): void {
  const stops: StopService[] = [];
  let isStopping = false;

  async function exit(exitCode: number): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    for (const stop of stops.toReversed()) await Promise.resolve().then(stop).catch(console.error);
    process.exit(exitCode);
  }

  function fail(error: unknown): void {
    if (!isStopping) console.error(error instanceof SetupError ? error.message : error);
    void exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));
  process.on('uncaughtException', fail);
  main((stop) => stops.push(stop)).then(exit, fail);
}
