import { DomainError } from '@vintem/domain';
import { z } from 'zod';
import type { ServerConfig } from '../core/config';
import { decryptText, encryptText } from '../core/cryptography';

const cursorSchema = z.object({
  /** The last item's sort field: a string, or a timestamp as seconds and nanoseconds. */
  sortValue: z.union([z.string(), z.tuple([z.int(), z.int()])]),
  id: z.string(),
  firstPageReadMs: z.int(),
});
export type Cursor = z.output<typeof cursorSchema>;

/** Authenticated encryption makes the cursor opaque, and valid only for the same `queryId`. */
export function encodeCursor(config: ServerConfig, cursor: Cursor, queryId: string): string {
  return Buffer.from(encryptText(config, JSON.stringify(cursor), queryId)).toString('base64url');
}

export function decodeCursor(config: ServerConfig, encoded: string, queryId: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(decryptText(config, Buffer.from(encoded, 'base64url').toString(), queryId)));
  } catch (cause) {
    const message = 'cursor must be a nextCursor of this list, sent with the same filters';
    throw new DomainError('invalidRequest', { message, param: 'cursor', cause });
  }
}
