import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, the library downloads its module from a CDN.
const wasmBinary = new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))).buffer;
prepareZXingModule({ overrides: { wasmBinary } });

/** Returns the text of each code of that format in a PNG. */
export async function decodeBarcodes(image: Buffer, format: 'QRCode' | 'ITF'): Promise<string[]> {
  const results = await readBarcodes(new Uint8Array(image), { formats: [format] });
  return results.map((result) => result.text);
}
