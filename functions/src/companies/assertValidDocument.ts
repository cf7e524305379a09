import { DomainError, MAX_DOCUMENT_BYTES, type OperationRequest } from '@vintem/domain';

type IdDocument = OperationRequest<'submitCompany'>['document'];

const HEADER_BYTES = 12;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

/** File signatures, matched against the header in hexadecimal. */
const SIGNATURE_BY_CONTENT_TYPE: Record<IdDocument['contentType'], RegExp> = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  // A box size, "ftyp", then the brand: heic, heix, hevc, hevx, mif1 or msf1.
  'image/heic': /^.{8}66747970(68656963|68656978|68657663|68657678|6d696631|6d736631)/,
  'application/pdf': /^255044462d/,
};

export function assertValidDocument({ contentType, base64 }: IdDocument): void {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_DOCUMENT_BYTES) {
    throw new DomainError('documentTooLarge', {
      message: `document has ${bytes.length} bytes, expected at most ${MAX_DOCUMENT_BYTES}`,
      param: 'document',
    });
  }
  const header = bytes.toString('hex', 0, HEADER_BYTES);
  if (!BASE64_PATTERN.test(base64) || !SIGNATURE_BY_CONTENT_TYPE[contentType].test(header)) {
    throw new DomainError('unsupportedDocument', {
      message: `document.base64 does not encode a file of type ${contentType}`,
      param: 'document',
    });
  }
}
