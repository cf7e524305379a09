import type { ServerContext } from '../core/context';
import { renderEmailHtml, renderEmailText, type EmailContent } from './renderEmail';

/** Every field is plain text. Throws `emailNotSent` when the SMTP server does not accept the message. */
export async function sendBrandedEmail(context: ServerContext, email: EmailContent & { to: string }): Promise<void> {
  await context.mailer.sendEmail({
    to: email.to,
    subject: email.subject,
    text: renderEmailText(email),
    html: await renderEmailHtml(email),
  });
}
