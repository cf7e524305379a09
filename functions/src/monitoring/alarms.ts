import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getPrivateCollection } from '../core/references';
import { sendBrandedEmail } from '../email/sendBrandedEmail';

// Under a day, so that a nightly check that starts a little early still repeats its alarm.
const REMINDER_INTERVAL_MS = 23 * 3_600_000;
const MAX_FINDINGS_PER_EMAIL = 20;

const TITLE_BY_ALARM = {
  ledgerMismatch: 'Ledger mismatch',
  payoutUnresolved: 'Payout unresolved',
  settlementOverdue: 'Settlement overdue',
};

export interface Finding {
  /** Path of the document at fault. */
  path: string;
  /** IDs, dates and amounts only, because it is logged. */
  description: string;
}

/** What the alarm's last e-mail covered. */
interface AlarmState {
  paths: string[];
  notifiedAt: string;
}

/**
 * Takes a check's current findings, none included. It logs them and sends one e-mail when one of them is new, and
 * once a day while any remains.
 */
export async function reportFindings(
  context: ServerContext,
  alarm: keyof typeof TITLE_BY_ALARM,
  findings: Finding[],
): Promise<void> {
  const reference = getPrivateCollection<AlarmState>(context, 'monitoring').doc(alarm);
  const state = (await reference.get()).data();
  const title = TITLE_BY_ALARM[alarm];
  if (findings.length === 0) {
    if (state) await runAtomically(context, (write) => write.deleteUnchecked(reference));
    return;
  }

  const now = context.getNow();
  const isReminderDue = !state || now.getTime() - Date.parse(state.notifiedAt) >= REMINDER_INTERVAL_MS;
  const dueFindings = isReminderDue ? findings : findings.filter(({ path }) => !state.paths.includes(path));
  if (dueFindings.length === 0) return;

  for (const finding of dueFindings) context.logger.error(title, { alarm, ...finding });
  await sendBrandedEmail(context, {
    to: context.config.OPERATIONS_EMAIL,
    language: 'en',
    subject: `[Vintém] ${title} (${dueFindings.length})`,
    heading: title,
    paragraphs: dueFindings.slice(0, MAX_FINDINGS_PER_EMAIL).map(({ path, description }) => `${path}: ${description}`),
    footnote: `The log of request ${context.requestId} has every finding. See "${title}" in docs/operations.md.`,
  });
  // Saved last, so that the next run repeats an e-mail that was not sent.
  const paths = findings.map(({ path }) => path);
  const notifiedAt = isReminderDue ? now.toISOString() : state.notifiedAt;
  await runAtomically(context, (write) => write.set(reference, { paths, notifiedAt }));
}
