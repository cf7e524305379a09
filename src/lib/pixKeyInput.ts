import { parsePixKey, pixKeyTypes, type ParseResult, type PixKey } from '@vintem/domain';
import { z } from 'zod';

/** `type` is the user's choice for a `text` that is both a CPF and a mobile number. */
export const rawPixKeyInputSchema = z.object({ text: z.string(), type: z.enum(pixKeyTypes).nullable() });
export type PixKeyInput = z.output<typeof rawPixKeyInputSchema>;

export const EMPTY_PIX_KEY_INPUT: PixKeyInput = { text: '', type: null };

export function parsePixKeyInput({ text, type }: PixKeyInput): ParseResult<PixKey> {
  const result = parsePixKey(text);
  if (!result.success) return result;

  const pixKey = result.data.find((candidate) => result.data.length === 1 || candidate.type === type);
  return pixKey ? { success: true, data: pixKey } : { success: false, error: 'ambiguousPixKey' };
}

/** For a form field whose value is a `PixKeyInput`. Outputs the canonical key. */
export const pixKeyInputSchema = rawPixKeyInputSchema.transform((input, context) => {
  const result = parsePixKeyInput(input);
  if (result.success) return result.data;
  context.addIssue(input.text.trim() === '' ? 'required' : result.error);
  return z.NEVER;
});
