/** For the provider webhook and the API. */
export const MAX_BODY_BYTES = 1024 * 1024;
