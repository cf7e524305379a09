import { write } from 'firebase-functions/logger';

/** IDs, counts and codes only: never personal data or a secret. */
export type LogFields = Record<string, string | number | boolean | null | string[]>;

export interface Logger {
  info: (message: string, fields?: LogFields) => void;
  warn: (message: string, fields?: LogFields) => void;
  error: (message: string, fields?: LogFields) => void;
}

export function createLogger(requestId: string): Logger {
  return {
    info: (message, fields) => write({ severity: 'INFO', message, requestId, ...fields }),
    warn: (message, fields) => write({ severity: 'WARNING', message, requestId, ...fields }),
    error: (message, fields) => write({ severity: 'ERROR', message, requestId, ...fields }),
  };
}

export function getErrorFields(error: unknown): LogFields {
  return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}
