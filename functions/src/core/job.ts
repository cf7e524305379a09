import type { ServerContext } from './context';
import { getErrorFields, type LogFields } from './logger';

export interface Job {
  /** Cron expression, in São Paulo time. */
  schedule: string;
  run: (context: ServerContext) => Promise<void>;
}

/** Runs one step of a job. A failure is logged and left to the next run, so that it stops no other company's work. */
export async function runJobStep(
  context: ServerContext,
  fields: LogFields,
  runStep: () => Promise<unknown>,
): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    context.logger.error('Job step failed', { ...fields, ...getErrorFields(error) });
  }
}
