import type { ErrorCode } from './errors';

export type ParseResult<T> = { success: true; data: T } | { success: false; error: ErrorCode };
