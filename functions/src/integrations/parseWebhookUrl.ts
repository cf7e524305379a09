import { DomainError } from '@vintem/domain';

/** Two or more labels, the last starting with a letter, which excludes IP literals and single-label hosts. */
const DOMAIN_NAME_PATTERN = /^([\w-]+\.)+[a-z][a-z\d-]+$/;
const RESERVED_SUFFIX_PATTERN = /\.(localhost|local|internal)$/;

/** Gives the owner an early error for a URL that cannot be public. The resolved address is checked on each connection. */
export function parseWebhookUrl(input: string, allowedOrigins: string[]): URL {
  const url = URL.parse(input);
  if (!url || url.username || url.password || !(allowedOrigins.includes(url.origin) || isPublicHttpsUrl(url))) {
    throw new DomainError('invalidWebhookUrl', {
      message: 'url must be an https URL with a public domain name and no credentials',
      param: 'url',
    });
  }
  url.hash = '';
  return url;
}

function isPublicHttpsUrl({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' && DOMAIN_NAME_PATTERN.test(hostname) && !RESERVED_SUFFIX_PATTERN.test(hostname);
}
