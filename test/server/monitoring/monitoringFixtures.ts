import { monitoringJobs } from '../../../functions/src/monitoring';
import type { Email } from '../../../functions/src/core/mailer';
import type { LocalServer, LogRecord } from '../../support/LocalServer';

export interface CheckOutput {
  emails: Email[];
  errors: LogRecord[];
  logs: LogRecord[];
}

/** Runs the job and returns what it sent and logged. */
export async function runCheck(server: LocalServer, jobName: keyof typeof monitoringJobs): Promise<CheckOutput> {
  const emailCount = server.emails.length;
  const logCount = server.logs.length;
  await monitoringJobs[jobName].run(server.context);
  const logs = server.logs.slice(logCount);
  return { emails: server.emails.slice(emailCount), errors: logs.filter((log) => log.severity === 'error'), logs };
}

/** The checks span all companies, so each test needs an empty project. */
export async function clearProject({ context: { firestore } }: LocalServer): Promise<void> {
  await Promise.all(['companies', 'monitoring'].map((name) => firestore.recursiveDelete(firestore.collection(name))));
}
