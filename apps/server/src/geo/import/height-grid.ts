import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { OperatorError } from '../../operator-error.ts';
import { bridgeGaps, valueAt } from '../gaps.ts';

const SIDES = [1201, 3601];

/** The only resolution that Valhalla reads. Given the other, it silently finds no heights. */
const ROUTING_SIDE = 3601;

/** Voids are marked far below any land. */
const LOWEST_LAND_M = -450;

/** One degree of SRTM: a square of heights in rows from the north-west corner, with voids filled. */
export class HeightGrid {
  readonly #side: number;
  readonly #metres: Float32Array;

  /** Takes an .hgt, .hgt.gz or .hgt.zip file. */
  constructor(fileName: string, bytes: Buffer) {
    const hgt = unpack(fileName, bytes);
    this.#side = Math.sqrt(hgt.length / 2);
    if (!SIDES.includes(this.#side)) {
      throw new OperatorError(
        `${fileName} is not a whole SRTM tile of 1201×1201 or 3601×3601 heights.`,
      );
    }
    this.#metres = new Float32Array(hgt.length / 2).map((_, index) => {
      const height = hgt.readInt16BE(index * 2);
      return height < LOWEST_LAND_M ? NaN : height;
    });
    this.#fillVoids();
    if (Number.isNaN(this.#metres[0])) throw new OperatorError(`${fileName} holds no heights.`);
  }

  /** Each argument is a share of the degree, from 0 to 1. */
  heightAt(down: number, across: number): number {
    const last = this.#side - 1;
    const [row, column] = [down * last, across * last];
    const above = valueAt(this.#metres, Math.floor(row) * this.#side + column);
    const below = valueAt(this.#metres, Math.ceil(row) * this.#side + column);
    return above + (below - above) * (row % 1);
  }

  toRoutingHgt(): Buffer {
    const hgt = Buffer.alloc(ROUTING_SIDE ** 2 * 2);
    const last = ROUTING_SIDE - 1;
    for (let row = 0, offset = 0; row <= last; row++) {
      for (let column = 0; column <= last; column++, offset += 2) {
        hgt.writeInt16BE(Math.round(this.heightAt(row / last, column / last)), offset);
      }
    }
    return hgt;
  }

  /** Along each row, and then down the columns for rows that were all void. */
  #fillVoids(): void {
    const [side, metres] = [this.#side, this.#metres];
    for (let row = 0; row < side; row++) bridgeGaps(metres.subarray(row * side, (row + 1) * side));
    if (!metres.includes(NaN)) return;
    for (let column = 0; column < side; column++) {
      const heights = new Float32Array(side).map((_, row) => metres[row * side + column] ?? NaN);
      bridgeGaps(heights);
      heights.forEach((height, row) => (metres[row * side + column] = height));
    }
  }
}

function unpack(fileName: string, bytes: Buffer): Buffer {
  try {
    if (/\.gz$/i.test(fileName)) return gunzipSync(bytes);
    if (!/\.zip$/i.test(fileName)) return bytes;
    const files = unzipSync(bytes, { filter: ({ name }) => /(^|\/)[^./][^/]*\.hgt$/i.test(name) });
    return Buffer.from(Object.values(files)[0] ?? []);
  } catch (cause) {
    throw new OperatorError(`${fileName} is damaged or cut short. Download it again.`, { cause });
  }
}
