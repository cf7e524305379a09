import type { Language } from '@vintem/domain';
import type { ServerContext } from '../core/context';
import { sendBrandedEmail } from '../email/sendBrandedEmail';
import { EMAIL_TEXTS } from './emailTexts';

interface CodeEmail {
  to: string;
  language: Language;
  code: string;
  subject: string;
  heading: string;
  instruction: string;
  footnote: string;
}

export function sendCodeEmail(context: ServerContext, email: CodeEmail): Promise<void> {
  const paragraphs = [email.instruction, EMAIL_TEXTS[email.language].codeValidity];
  return sendBrandedEmail(context, { ...email, paragraphs });
}
