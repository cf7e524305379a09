import { DomainError } from '@vintem/domain';
import type { ServerConfig } from './config';

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws `emailNotSent` when the SMTP server does not accept the message. */
  sendEmail: (email: Email) => Promise<void>;
}

export function createSmtpMailer(config: ServerConfig): Mailer {
  return {
    async sendEmail(email) {
      // Imported on use: most functions send no e-mail and would pay for it at every cold start.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({ from: config.MAIL_FROM, ...email });
      } catch (cause) {
        // The SMTP error text can quote the recipient, so only its code, such as EAUTH, is logged.
        const code = cause instanceof Error && 'code' in cause ? String(cause.code) : 'no code';
        throw new DomainError('emailNotSent', {
          message: `The SMTP server did not accept the message: ${code}`,
          cause,
        });
      }
    },
  };
}
