import { addCalendarDays, getSaoPauloDate } from '@vintem/domain';
import { getOpenItems } from '../accounts/openItems';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getErrorFields } from '../core/logger';
import { readPages } from '../core/pagination';
import { getCollectionGroup, getCompanies, getPrivateCollection } from '../core/references';
import { reportFindings, type Finding } from './alarms';
import { findLedgerMismatches } from './findLedgerMismatches';

const CONCURRENT_COMPANY_COUNT = 20;

interface LedgerCheckpoint {
  /** São Paulo date of the last completed run. The next run starts there, and so covers missed nights. */
  checkedDate: string;
  /** Companies whose last check failed, to its `sinceDate`. They are checked again even when idle. */
  sinceDateByFailedCompany: Record<string, string>;
}

/** Checks the companies that have posted an entry since the last run. */
export async function checkLedgers(context: ServerContext): Promise<void> {
  const today = getSaoPauloDate(context.getNow());
  const reference = getPrivateCollection<LedgerCheckpoint>(context, 'monitoring').doc('ledgerCheckpoint');
  const checkpoint = (await reference.get()).data();
  const sinceDate = checkpoint?.checkedDate ?? addCalendarDays(today, -1);
  const activeCompanyIds = await listActiveCompanyIds(context, sinceDate);
  const checks = Object.entries({
    ...Object.fromEntries(activeCompanyIds.map((companyId) => [companyId, sinceDate])),
    ...checkpoint?.sinceDateByFailedCompany,
  });

  const findings: Finding[] = [];
  const sinceDateByFailedCompany: Record<string, string> = {};
  for (let index = 0; index < checks.length; index += CONCURRENT_COMPANY_COUNT) {
    await Promise.all(
      checks.slice(index, index + CONCURRENT_COMPANY_COUNT).map(async ([companyId, companySinceDate]) => {
        const problems = await listProblems(context, companyId, companySinceDate);
        if (problems.length === 0) return;
        findings.push({ path: getCompanies(context).doc(companyId).path, description: problems.join('; ') });
        sinceDateByFailedCompany[companyId] = companySinceDate;
      }),
    );
  }

  await runAtomically(context, (write) => write.set(reference, { checkedDate: today, sinceDateByFailedCompany }));
  context.logger.info('Ledgers checked', { companyCount: checks.length, mismatchCount: findings.length });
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
