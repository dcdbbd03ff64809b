import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

export const discardImage = (uri: string): void => URL.revokeObjectURL(uri);

export async function encodeJpeg(image: ImageRef, compress: number): Promise<Uint8Array> {
  // A canvas would turn what is transparent black, and black print with it.
  const onPaper = await ImageManipulator.manipulate(image)
    .extent({ width: image.width, height: image.height, backgroundColor: 'white' })
    .renderAsync();
  const { uri } = await onPaper.saveAsync({ format: SaveFormat.JPEG, compress });
  const jpeg = await (await fetch(uri)).arrayBuffer();
  discardImage(uri);
  return new Uint8Array(jpeg);
}
