import { File } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** The picker's copy still holds the photo's location, and would outlive its purse. */
export function discardImage(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is in the cache, which the system empties.
  }
}

export async function encodeJpeg(image: ImageRef, compress: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  return new File(uri).bytes().finally(() => discardImage(uri));
}
