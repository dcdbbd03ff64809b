import { File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { bitmapOnWhite, transparentPixels } from './transparency';

const AS_PNG = { format: SaveFormat.PNG };
const GLANCE = { width: 32, height: 32 };

/** The picker's copy still holds the photo's location, and would outlive its purse. */
export function discardImage(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is in the cache, which the system empties.
  }
}

async function encode(image: ImageRef, options: SaveOptions): Promise<Uint8Array> {
  const { uri } = await image.saveAsync(options);
  return new File(uri).bytes().finally(() => discardImage(uri));
}

/**
 * Android's JPEG encoder turns what is transparent black, and black print with it, and the
 * manipulator has no background there. Laying one in JavaScript is slow, so a thumbnail decides.
 */
async function onWhite(image: ImageRef): Promise<ImageRef> {
  const glance = await ImageManipulator.manipulate(image).resize(GLANCE).renderAsync();
  const pixels =
    transparentPixels(await encode(glance, AS_PNG)) &&
    transparentPixels(await encode(image, AS_PNG));
  if (!pixels) return image;
  const bitmap = new File(Paths.cache, 'receipt.bmp');
  bitmap.create({ overwrite: true });
  bitmap.write(bitmapOnWhite(pixels));
  return ImageManipulator.manipulate(bitmap.uri)
    .renderAsync()
    .finally(() => discardImage(bitmap.uri));
}

export async function encodeJpeg(image: ImageRef, compress: number): Promise<Uint8Array> {
  const opaque = Platform.OS === 'android' ? await onWhite(image) : image;
  return encode(opaque, { format: SaveFormat.JPEG, compress });
}
