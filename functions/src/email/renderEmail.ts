import type { Language } from '@vintem/domain';
import { html } from 'hono/html';

export interface EmailContent {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  footnote?: string;
}

const BRAND_NAME = 'Vintém';
const TAGLINES: Record<Language, string> = {
  'pt-BR': 'Cada centavo das suas vendas, às claras.',
  en: 'Every cent of your sales, in plain sight.',
};

// Mail clients drop style sheets and web fonts, so the layout is a table with inline styles.
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#f5f7f6;font-family:-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  card: 'width:100%;max-width:480px;margin:0 auto;border-spacing:0',
  header: 'padding:22px 28px;background:#0a4a3f;border-radius:16px 16px 0 0;color:#fff;font-size:22px;font-weight:700',
  content: 'padding:28px;background:#fff;border-radius:0 0 16px 16px;color:#0d1f1b;word-break:break-word',
  heading: 'margin:0 0 16px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 14px;font-size:16px;line-height:24px',
  code: 'margin:22px 0;padding:18px;background:#dff2ea;border-radius:12px;color:#0a4a3f;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  footnote: 'margin:0;color:#566762;font-size:14px;line-height:20px',
  footer: 'padding:18px 28px;color:#566762;font-size:12px;text-align:center',
};

export function renderEmailText({ language, heading, paragraphs, code, footnote }: EmailContent): string {
  return [heading, ...paragraphs, code, footnote, `${BRAND_NAME} · ${TAGLINES[language]}`].filter(Boolean).join('\n\n');
}

/** The `html` tag escapes every interpolated value. */
export async function renderEmailHtml(content: EmailContent): Promise<string> {
  const { language, subject, heading, paragraphs, code, footnote } = content;
  const document = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" style="${STYLES.card}">
          <tr>
            <td style="${STYLES.header}">${BRAND_NAME}</td>
          </tr>
          <tr>
            <td style="${STYLES.content}">
              <h1 style="${STYLES.heading}">${heading}</h1>
              ${paragraphs.map((paragraph) => html`<p style="${STYLES.paragraph}">${paragraph}</p>`)}
              ${code && html`<p style="${STYLES.code}">${code}</p>`}
              ${footnote && html`<p style="${STYLES.footnote}">${footnote}</p>`}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${TAGLINES[language]}</td>
          </tr>
        </table>
      </body>
    </html>`;
  return document.toString();
}
