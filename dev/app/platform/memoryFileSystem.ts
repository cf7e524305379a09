import type { Files } from '@/platform/types';

import { encodeBase64 } from './base64';

const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';

export interface MemoryFileSystem {
  files: Files;
  listUris(): string[];
  /** Throws if the file does not exist. */
  readBytes(uri: string): Uint8Array<ArrayBuffer>;
  writeBytes(uri: string, bytes: Uint8Array<ArrayBuffer>): void;
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();

  function listUris(): string[] {
    return [...bytesByUri.keys()];
  }

  function readBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = bytesByUri.get(uri);
    if (bytes === undefined) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return bytes;
  }

  function writeBytes(uri: string, bytes: Uint8Array<ArrayBuffer>): void {
    bytesByUri.set(uri, bytes);
  }

  const files: Files = {
    async createExportFile(fileName) {
      const uri = EXPORT_DIRECTORY_URI + fileName;
      writeBytes(uri, new Uint8Array());
      return uri;
    },
    async appendText(uri, text) {
      const existingBytes = readBytes(uri);
      const appendedBytes = new TextEncoder().encode(text);
      const bytes = new Uint8Array(existingBytes.length + appendedBytes.length);
      bytes.set(existingBytes);
      bytes.set(appendedBytes, existingBytes.length);
      writeBytes(uri, bytes);
    },
    async clearExportDirectory() {
      listUris()
        .filter((uri) => uri.startsWith(EXPORT_DIRECTORY_URI))
        .forEach((uri) => bytesByUri.delete(uri));
    },
    readBase64: async (uri) => encodeBase64(readBytes(uri)),
    getSizeBytes: async (uri) => bytesByUri.get(uri)?.length ?? null,
    async deleteFile(uri) {
      bytesByUri.delete(uri);
    },
  };

  return { files, listUris, readBytes, writeBytes };
}
