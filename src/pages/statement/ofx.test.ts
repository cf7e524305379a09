import { expect, test } from 'vitest';

import { buildStatementEntry } from '../../../test/support/buildStatementEntry';
import { createOfxFormat } from './ofx';

const format = createOfxFormat({
  companyId: '0c9a1e52-7f0b-4c55-9d0e-3f6a2b8c4d71',
  range: { from: '2027-01-01', to: '2027-01-31' },
  closingBalanceCents: -123_456,
  today: '2027-02-01',
  getMemo: (entry) => entry.details.counterparty ?? '',
});

test('writes the available part of an entry under its ID, in São Paulo time', () => {
  const refund = buildStatementEntry({
    kind: 'refund',
    amountCents: -300_000,
    availableDeltaCents: -100_000,
    occurredAt: '2027-01-12T01:30:00.000Z',
    saoPauloDate: '2027-01-11',
    details: { counterparty: 'Moinho' },
  });

  expect(format.formatRows([refund]).split('\r\n')).toEqual([
    '<STMTTRN>',
    '<TRNTYPE>DEBIT</TRNTYPE>',
    '<DTPOSTED>20270111223000[-3:BRT]</DTPOSTED>',
    '<TRNAMT>-1000.00</TRNAMT>',
    '<FITID>entry-1</FITID>',
    '<MEMO>Moinho</MEMO>',
    '</STMTTRN>',
    '',
  ]);
});

test('writes a memo as escaped ASCII on one line', () => {
  const entry = buildStatementEntry({ details: { counterparty: 'Pão & Açúcar\n<Sul> · fi••' } });

  expect(format.formatRows([entry])).toContain('<MEMO>Pao &amp; Acucar &lt;Sul&gt; - fi**</MEMO>');
});

test('ends with the closing balance of the period', () => {
  expect(format.footer).toContain('<BALAMT>-1234.56</BALAMT>\r\n<DTASOF>20270131235959[-3:BRT]</DTASOF>');
});
