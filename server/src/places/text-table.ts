import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { serverFile } from '../paths';

const TAB = 9;
const NEWLINE = 10;
const ZERO = 48;

/**
 * A bundled table of tab-separated rows. It stays as bytes and rows are decoded on demand,
 * because hundreds of thousands of strings and objects would be slow to make and to collect.
 */
export class TextTable {
  private readonly bytes: Buffer;
  private readonly starts: Uint32Array;

  constructor(name: string) {
    const bytes = brotliDecompressSync(readFileSync(serverFile(`data/places/${name}.tsv.br`)));
    const starts = [0];
    for (let at = 0; at < bytes.length; at++) if (bytes[at] === NEWLINE) starts.push(at + 1);
    this.bytes = bytes;
    this.starts = Uint32Array.from(starts);
  }

  get rowCount(): number {
    return this.starts.length - 1;
  }

  cells(row: number): string[] {
    return this.bytes.toString('utf8', this.starts[row], this.starts[row + 1]! - 1).split('\t');
  }

  wholeNumbers(column: number): Uint32Array {
    const { bytes, starts } = this;
    const numbers = new Uint32Array(this.rowCount);
    for (let row = 0; row < numbers.length; row++) {
      let at = starts[row]!;
      for (let tabs = 0; tabs < column; at++) if (bytes[at] === TAB) tabs++;
      let value = 0;
      for (; bytes[at]! >= ZERO; at++) value = value * 10 + bytes[at]! - ZERO;
      numbers[row] = value;
    }
    return numbers;
  }

  /** In a table sorted by its bytes, the rows that start with `prefix`: `from` is included and `to` is not. */
  rowsStartingWith(prefix: string): { from: number; to: number } {
    const wanted = Buffer.from(prefix);
    return { from: this.firstRowAbove(wanted, -1), to: this.firstRowAbove(wanted, 0) };
  }

  private firstRowAbove(prefix: Buffer, order: number): number {
    let low = 0;
    let high = this.rowCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const start = this.starts[middle]!;
      let difference = 0;
      for (let at = 0; at < prefix.length && difference === 0; at++) {
        difference = (this.bytes[start + at] ?? 0) - prefix[at]!;
      }
      if (difference > order) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
