import { expect, test } from 'vitest';
import { renderEmailHtml, renderEmailText, type EmailContent } from './renderEmail';

const CONTENT: EmailContent = { language: 'en', subject: 'Subject', heading: 'Heading', paragraphs: ['One', 'Two'] };

test('escapes every field in the HTML part', async () => {
  const text = '<b>Pão & Cia</b>';
  const content = { ...CONTENT, subject: text, heading: text, paragraphs: [text], code: text, footnote: text };

  const html = await renderEmailHtml(content);

  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;Pão &amp; Cia&lt;\/b&gt;/g)).toHaveLength(5);
});

test('renders no element for an absent code or footnote', async () => {
  expect((await renderEmailHtml(CONTENT)).match(/<p /g)).toHaveLength(2);
});

test('separates the blocks of the text part with blank lines', () => {
  expect(renderEmailText({ ...CONTENT, code: '123456' })).toBe(
    'Heading\n\nOne\n\nTwo\n\n123456\n\nVintém · Every cent of your sales, in plain sight.',
  );
});
