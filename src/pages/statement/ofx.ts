import type { DateRange, StatementEntry } from '@vintem/domain';

import { formatTime } from '@/lib/dateFormat';
import { formatCsvAmount } from '@/lib/exports/csv';
import type { FileFormat } from '@/lib/exports/writeExportFiles';

// OFX 1.0.2 is the version that Brazilian banks issue, and so the one that accounting software imports.
const PREAMBLE = [
  'OFXHEADER:100',
  'DATA:OFXSGML',
  'VERSION:102',
  'SECURITY:NONE',
  'ENCODING:USASCII',
  'CHARSET:1252',
  'COMPRESSION:NONE',
  'OLDFILEUID:NONE',
  'NEWFILEUID:NONE',
  '',
];
const SUCCESS_STATUS = '<STATUS><CODE>0</CODE><SEVERITY>INFO</SEVERITY></STATUS>';
/** The element is required, and the account has no bank code. */
const BANK_ID = '000';
const MAX_ACCOUNT_ID_LENGTH = 22;
const MAX_MEMO_LENGTH = 255;

interface OfxStatement {
  companyId: string;
  range: DateRange;
  closingBalanceCents: number;
  /** The São Paulo date of the export. */
  today: string;
  getMemo(entry: StatementEntry): string;
}

function joinLines(lines: string[]): string {
  return `${lines.join('\r\n')}\r\n`;
}

function formatAmount(cents: number): string {
  return formatCsvAmount(cents).replace(',', '.');
}

function formatDateTime(date: string, time: string): string {
  return `${`${date}${time}`.replace(/\D/g, '')}[-3:BRT]`;
}

/** The file is written as UTF-8 and declares a single-byte charset, so its text is limited to ASCII. */
function formatText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[·–—]/g, '-')
    .replace(/•/g, '*')
    .replace(/[^!-~]+/g, ' ')
    .slice(0, MAX_MEMO_LENGTH)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatTransaction(entry: StatementEntry, memo: string): string {
  return joinLines([
    '<STMTTRN>',
    `<TRNTYPE>${entry.availableDeltaCents < 0 ? 'DEBIT' : 'CREDIT'}</TRNTYPE>`,
    `<DTPOSTED>${formatDateTime(entry.saoPauloDate, `${formatTime(entry.occurredAt)}:00`)}</DTPOSTED>`,
    `<TRNAMT>${formatAmount(entry.availableDeltaCents)}</TRNAMT>`,
    // An importer skips a FITID that it has seen, so overlapping exports add no duplicate.
    `<FITID>${entry.id}</FITID>`,
    `<MEMO>${formatText(memo)}</MEMO>`,
    '</STMTTRN>',
  ]);
}

/** A bank statement of the available balance. Pass it only the entries that move that balance. */
export function createOfxFormat(statement: OfxStatement): FileFormat<StatementEntry> {
  const { companyId, range, closingBalanceCents, today, getMemo } = statement;
  const endTime = formatDateTime(range.to, '23:59:59');

  return {
    extension: 'ofx',
    mimeType: 'application/x-ofx',
    uti: 'public.data',
    header: joinLines([
      ...PREAMBLE,
      '<OFX>',
      '<SIGNONMSGSRSV1>',
      '<SONRS>',
      SUCCESS_STATUS,
      `<DTSERVER>${formatDateTime(today, '00:00:00')}</DTSERVER>`,
      '<LANGUAGE>POR</LANGUAGE>',
      '</SONRS>',
      '</SIGNONMSGSRSV1>',
      '<BANKMSGSRSV1>',
      '<STMTTRNRS>',
      '<TRNUID>1</TRNUID>',
      SUCCESS_STATUS,
      '<STMTRS>',
      '<CURDEF>BRL</CURDEF>',
      '<BANKACCTFROM>',
      `<BANKID>${BANK_ID}</BANKID>`,
      `<ACCTID>${companyId.replace(/-/g, '').slice(0, MAX_ACCOUNT_ID_LENGTH)}</ACCTID>`,
      '<ACCTTYPE>CHECKING</ACCTTYPE>',
      '</BANKACCTFROM>',
      '<BANKTRANLIST>',
      `<DTSTART>${formatDateTime(range.from, '00:00:00')}</DTSTART>`,
      `<DTEND>${endTime}</DTEND>`,
    ]),
    footer: joinLines([
      '</BANKTRANLIST>',
      '<LEDGERBAL>',
      `<BALAMT>${formatAmount(closingBalanceCents)}</BALAMT>`,
      `<DTASOF>${endTime}</DTASOF>`,
      '</LEDGERBAL>',
      '</STMTRS>',
      '</STMTTRNRS>',
      '</BANKMSGSRSV1>',
      '</OFX>',
    ]),
    formatRows: (entries) => entries.map((entry) => formatTransaction(entry, getMemo(entry))).join(''),
  };
}
