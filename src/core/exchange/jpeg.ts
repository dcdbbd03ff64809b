const isFrameHeader = (marker: number): boolean => marker >= 0xffc0 && marker <= 0xffc2;

/** A JPEG's size in pixels, from its header alone. Null for anything else. */
export function jpegSize(bytes: Uint8Array): { width: number; height: number } | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < 2 || view.getUint16(0) !== 0xffd8) return null;
  for (let at = 2; at + 9 <= bytes.length; at += 2 + view.getUint16(at + 2)) {
    if (isFrameHeader(view.getUint16(at))) {
      return { height: view.getUint16(at + 5), width: view.getUint16(at + 7) };
    }
  }
  return null;
}
