import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

const A4_VIEWPORT = { width: 794, height: 1123 };

/** Presses `button` and returns what the preview shares: text, or the HTML of a PDF. */
export async function readSharedDocument(button: Locator): Promise<string> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}

/** Opens `html` on an A4 page, prints it to `<pathPrefix>.pdf`, and checks that it takes one sheet. */
export async function printDocument(appPage: Page, html: string, pathPrefix: string): Promise<Page> {
  const page = await appPage.context().newPage();
  await page.setViewportSize(A4_VIEWPORT);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  const pdf = await page.pdf({ path: `${pathPrefix}.pdf`, format: 'A4' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), 'PDF pages').toHaveLength(1);
  return page;
}
