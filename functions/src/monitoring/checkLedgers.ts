import { addCalendarDays, getSaoPauloDate } from '@vintem/domain';
import { getOpenItems } from '../accounts/openItems';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getErrorFields } from '../core/logger';
import { readPages } from '../core/pagination';
import { getCollectionGroup, getCompanies, getPrivateCollection } from '../core/references';
import { reportFindings, type Finding } from './alarms';
import { findLedgerMismatches } from './findLedgerMismatches';

const CONCURRENT_COMPANY_COUNT = 50;
/** Leaves time to save the checkpoint before the job's 540-second timeout. */
const MAX_RUN_MS = 450_000;

interface LedgerCheckpoint {
  /** São Paulo date on which the last completed pass began. The next pass starts there, and so covers missed nights. */
  checkedDate: string;
  /** Present while a pass over the companies, in ID order, has taken more than one run. */
  openPass?: { startDate: string; nextCompanyId: string };
  /** Companies whose last check failed, to its `sinceDate`. They are checked again even when idle. */
  sinceDateByFailedCompany: Record<string, string>;
}

/** Checks the companies that have posted an entry since the last run. */
export async function checkLedgers(context: ServerContext): Promise<void> {
  const startedAt = context.getNow();
  const today = getSaoPauloDate(startedAt);
  const reference = getPrivateCollection<LedgerCheckpoint>(context, 'monitoring').doc('ledgerCheckpoint');
  const checkpoint = (await reference.get()).data();
  const sinceDate = checkpoint?.checkedDate ?? addCalendarDays(today, -1);
  const { startDate = today, nextCompanyId = '' } = checkpoint?.openPass ?? {};
  const retriedSinceDates = checkpoint?.sinceDateByFailedCompany ?? {};
  const companyIds = (await listActiveCompanyIds(context, sinceDate))
    .filter((companyId) => companyId >= nextCompanyId && !(companyId in retriedSinceDates))
    .sort();

  const findings: Finding[] = [];
  const sinceDateByFailedCompany: Record<string, string> = {};
  let companyCount = 0;

  async function checkCompany(companyId: string): Promise<void> {
    const companySinceDate = retriedSinceDates[companyId] ?? sinceDate;
    const problems = await listProblems(context, companyId, companySinceDate);
    companyCount += 1;
    if (problems.length === 0) return;
    findings.push({ path: getCompanies(context).doc(companyId).path, description: problems.join('; ') });
    sinceDateByFailedCompany[companyId] = companySinceDate;
  }

  const retriedIds = Object.keys(retriedSinceDates);
  while (retriedIds.length > 0) await Promise.all(retriedIds.splice(0, CONCURRENT_COMPANY_COUNT).map(checkCompany));
  while (companyIds.length > 0 && context.getNow().getTime() - startedAt.getTime() < MAX_RUN_MS) {
    await Promise.all(companyIds.splice(0, CONCURRENT_COMPANY_COUNT).map(checkCompany));
  }

  const [uncheckedId] = companyIds;
  const progress = uncheckedId
    ? { checkedDate: sinceDate, openPass: { startDate, nextCompanyId: uncheckedId } }
    : { checkedDate: startDate };
  await runAtomically(context, (write) => write.set(reference, { ...progress, sinceDateByFailedCompany }));
  const counts = { companyCount, uncheckedCount: companyIds.length, mismatchCount: findings.length };
  context.logger.info('Ledgers checked', counts);
  await reportFindings(context, 'ledgerMismatch', findings);
}

/** Every entry increments its unit's summary of the day. */
async function listActiveCompanyIds(context: ServerContext, sinceDate: string): Promise<string[]> {
  const summaries = getCollectionGroup(context, 'ledgerSummaries')
    .where('periodType', '==', 'day')
    .where('period', '>=', sinceDate)
    .orderBy('period')
    .select('period');
  const companyIds = new Set<string>();
  for await (const page of readPages(summaries)) {
    for (const summary of page) {
      const company = summary.ref.parent.parent;
      if (company) companyIds.add(company.id);
    }
  }
  return [...companyIds];
}

async function listProblems(context: ServerContext, companyId: string, sinceDate: string): Promise<string[]> {
  try {
    return [
      ...(await findLedgerMismatches(context, companyId, sinceDate)),
      ...(await findUnreachableFunds(context, companyId)),
    ];
  } catch (error) {
    context.logger.error('Ledger check failed', { companyId, ...getErrorFields(error) });
    return ['the check did not complete'];
  }
}

/** Money that arrives is booked whatever the company's status, and a closed company has no member to withdraw it. */
async function findUnreachableFunds(context: ServerContext, companyId: string): Promise<string[]> {
  if ((await getCompanies(context).doc(companyId).get()).data()?.status !== 'closed') return [];
  const { availableCents, receivableCents } = await getOpenItems(context, companyId);
  if (availableCents === 0 && receivableCents === 0) return [];
  return [`the company is closed with availableCents ${availableCents} and receivableCents ${receivableCents}`];
}
