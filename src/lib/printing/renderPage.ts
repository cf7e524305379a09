import { html, raw } from 'hono/html';

import colors from '@/constants/colors.json';

/** Output of the `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

interface Page {
  language: string;
  appName: string;
  title: string;
  /** Trusted CSS. */
  styles: string;
  body: Markup;
}

export const PRINT_COLORS = { ...colors.light, ...colors.fixed };

// iOS ignores `@page` margins, so the body's padding is the page margin.
const BASE_STYLES = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body {
    padding: 14mm; color: ${PRINT_COLORS.foreground}; background: ${PRINT_COLORS.white}; overflow-wrap: anywhere;
    font: 11pt/1.4 Inter, -apple-system, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums;
  }
  .brand {
    display: flex; align-items: center; gap: 3mm; white-space: nowrap;
    color: ${PRINT_COLORS.brand}; font-size: 17pt; font-weight: 700;
  }
  .secondary { color: ${PRINT_COLORS.secondary} }
`;

/** Wraps `body` in a self-contained A4 document, headed by the logo. */
export async function renderPage({ language, appName, title, styles, body }: Page): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(BASE_STYLES + styles)}
        </style>
      </head>
      <body>
        <main>
          <p class="brand">${renderLogo()}${appName}</p>
          ${body}
        </main>
      </body>
    </html>`;
  return page.toString();
}

function renderLogo(): Markup {
  return html`<svg width="10mm" height="10mm" viewBox="0 0 64 64" aria-hidden="true">
    <rect width="64" height="64" rx="18" fill="${PRINT_COLORS.brand}" />
    <circle cx="32" cy="32" r="20" fill="${PRINT_COLORS.accent}" />
    <path
      d="M22.5 27l8 14 11.5-19"
      fill="none"
      stroke="${PRINT_COLORS.brand}"
      stroke-width="5.5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}
