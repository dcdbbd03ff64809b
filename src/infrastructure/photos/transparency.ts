import { concatBytes } from '@noble/hashes/utils.js';
import { unzlibSync } from 'fflate';

const IDAT = 0x49444154;
const EIGHT_BIT_RGBA = 0x0806;
const BMP_HEADER_BYTES = 54;

export interface Pixels {
  width: number;
  height: number;
  rgba: Uint8Array;
}

function paeth(left: number, above: number, corner: number): number {
  const off = (guess: number): number => Math.abs(left + above - corner - guess);
  if (off(left) <= off(above) && off(left) <= off(corner)) return left;
  return off(above) <= off(corner) ? above : corner;
}

const PNG_FILTERS: (typeof paeth)[] = [
  () => 0,
  (left) => left,
  (_, above) => above,
  (left, above) => (left + above) >> 1,
  paeth,
];

/** Reads a PNG as Android writes one, never interlaced. Null when nothing in it is transparent. */
export function transparentPixels(png: Uint8Array): Pixels | null {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  if (view.getUint16(24) !== EIGHT_BIT_RGBA) return null;
  const [width, height] = [view.getUint32(16), view.getUint32(20)];

  const chunks: Uint8Array[] = [];
  for (let at = 8; at < png.length; at += 12 + view.getUint32(at)) {
    const content = png.subarray(at + 8, at + 8 + view.getUint32(at));
    if (view.getUint32(at + 4) === IDAT) chunks.push(content);
  }
  const filtered = unzlibSync(concatBytes(...chunks));

  const stride = width * 4;
  const rgba = new Uint8Array(stride * height);
  for (let y = 0; y < height; y += 1) {
    const predict = PNG_FILTERS[filtered[y * (stride + 1)] ?? 0] ?? paeth;
    for (let x = 0, at = y * stride; x < stride; x += 1, at += 1) {
      const left = x < 4 ? 0 : (rgba[at - 4] ?? 0);
      const corner = x < 4 ? 0 : (rgba[at - stride - 4] ?? 0);
      rgba[at] = (filtered[at + y + 1] ?? 0) + predict(left, rgba[at - stride] ?? 0, corner);
    }
  }
  return rgba.some((value, at) => at % 4 === 3 && value < 255) ? { width, height, rgba } : null;
}

/** A 24-bit BMP, the simplest format that Android reads. */
export function bitmapOnWhite({ width, height, rgba }: Pixels): Uint8Array {
  const stride = Math.ceil((width * 3) / 4) * 4;
  const bitmap = new Uint8Array(BMP_HEADER_BYTES + stride * height);
  const header = [bitmap.length, 0, BMP_HEADER_BYTES, 40, width, height, (24 << 16) | 1];
  bitmap.set(new TextEncoder().encode('BM'));
  header.forEach((value, index) =>
    new DataView(bitmap.buffer).setUint32(2 + index * 4, value, true),
  );

  for (let pixel = 0; pixel < width * height; pixel += 1) {
    const opacity = (rgba[pixel * 4 + 3] ?? 0) / 255;
    // Rows run from the bottom up, and colours from blue to red.
    const row = height - 1 - Math.floor(pixel / width);
    const at = BMP_HEADER_BYTES + row * stride + (pixel % width) * 3;
    for (let colour = 0; colour < 3; colour += 1) {
      bitmap[at + 2 - colour] = 255 - Math.round((255 - (rgba[pixel * 4 + colour] ?? 0)) * opacity);
    }
  }
  return bitmap;
}
