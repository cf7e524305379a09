import { isSaleReversed } from '@vintem/domain';
import type { CompanyLedger } from './companyLedger';
import { Totals } from './Totals';

/** Gross = fee + net on each sale and receivable, the receivables sum to their sale, and so do its entries. */
export function checkAmounts(ledger: CompanyLedger): string[] {
  return [...checkGrossAmounts(ledger), ...checkInstallments(ledger), ...checkSaleEntries(ledger)];
}

function checkGrossAmounts({ sales, saleFees, receivables }: CompanyLedger): string[] {
  const gross = new Totals();
  for (const sale of sales) if (sale.approvedAt !== null) gross.add(['sales', sale.id], sale.grossCents);
  for (const receivable of receivables) gross.add(['receivables', receivable.id], receivable.grossCents);

  const expected = new Totals();
  for (const { id, feeCents, netCents } of saleFees) expected.add(['sales', id], feeCents + netCents);
  for (const { id, feeCents, netCents } of receivables) expected.add(['receivables', id], feeCents + netCents);
  return gross.listDifferences(expected, { subject: 'grossCents of', source: 'feeCents + netCents' });
}

function checkInstallments({ sales, saleFees, receivables }: CompanyLedger): string[] {
  const sums = new Totals();
  for (const { saleId, status, grossCents, feeCents, netCents } of receivables) {
    sums.add([saleId], { count: 1, withheldCount: status === 'withheld' ? 1 : 0, grossCents, feeCents, netCents });
  }

  const expected = new Totals();
  for (const { id, approvedAt, status, installments, grossCents } of sales) {
    const withheldCount = isSaleReversed(status) ? installments : 0;
    if (approvedAt !== null) expected.add([id], { count: installments, withheldCount, grossCents });
  }
  for (const { id, feeCents, netCents } of saleFees) expected.add([id], { feeCents, netCents });
  return sums.listDifferences(expected, { subject: 'The receivable total of sale', source: 'the sale' });
}

function checkSaleEntries({ sales, saleFees, statementEntries }: CompanyLedger): string[] {
  const sums = new Totals();
  for (const { type, refId, amountCents } of statementEntries) {
    if (type === 'sale' || type === 'refund') sums.add([refId, 'grossCents'], amountCents);
    if (type === 'fee') sums.add([refId, 'feeCents'], -amountCents);
  }

  const approvedSales = new Map(sales.filter((sale) => sale.status === 'approved').map((sale) => [sale.id, sale]));
  const expected = new Totals();
  for (const { id, feeCents } of saleFees) {
    const sale = approvedSales.get(id);
    if (sale) expected.add([id], { grossCents: sale.grossCents, feeCents });
  }
  return sums.listDifferences(expected, { subject: 'The entry total of sale', source: 'the sale' });
}
