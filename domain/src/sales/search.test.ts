import { expect, test } from 'vitest';
import { getSaleSearchTerms, parseSaleSearch } from './search';

const saleTerms = getSaleSearchTerms({ grossCents: 30_000, nsu: '000123', cardLast4: '0482' });

test.each(['300', 'R$ 300,00', ' 123 ', '000123', '0482'])('matches a sale by %j', (input) => {
  expect(parseSaleSearch(input).filter((term) => saleTerms.includes(term))).toHaveLength(1);
});

test('gives no term for text that is neither an amount nor digits', () => {
  expect(parseSaleSearch('bolo')).toEqual([]);
});
