import {readFile} from 'node:fs/promises';
import subsetFont from 'subset-font';

// Basic Latin to Latin Extended-A, and punctuation. Other scripts use the system font.
const CHARACTERS = String.fromCodePoint(...Array(0x180).keys()) + '‘’“”–—…';
// The name table entries that hold the license notice, which every copy must include.
const LICENSE_NAME_IDS = [13, 14];

/** Returns the Latin characters of the font at `fontPath` in WOFF2 format. */
export async function createLatinSubset(fontPath: string): Promise<Buffer> {
  return subsetFont(await readFile(fontPath), CHARACTERS, {
    targetFormat: 'woff2',
    preserveNameIds: LICENSE_NAME_IDS,
  });
}
