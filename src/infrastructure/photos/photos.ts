import { base64 } from '@scure/base';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoSource } from '@/core/interfaces/photos';
import { fail, succeed } from '@/core/result';
import { discardImage, encodeJpeg } from './imageFiles';

const MAX_WIDTH = 1600;
const QUALITY = 0.7;
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

/** Loading turns the pixels upright, and encoding them afresh leaves all metadata behind. */
async function toReceiptJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const full = await context.renderAsync();
  const fitted =
    full.width > MAX_WIDTH ? await context.resize({ width: MAX_WIDTH }).renderAsync() : full;
  // A camera's bitmap is too large to leave to the garbage collector.
  return encodeJpeg(fitted, QUALITY).finally(() =>
    new Set([context, full, fitted]).forEach((held) => held.release()),
  );
}

async function readPicked({ assets }: ImagePicker.ImagePickerResult): Promise<Uint8Array | null> {
  const uri = assets?.[0]?.uri;
  return uri ? toReceiptJpeg(uri).finally(() => discardImage(uri)) : null;
}

export const photos: PhotoSource = {
  async take(origin) {
    try {
      // The system's photo picker needs no permission.
      if (origin === 'library') {
        return succeed(await readPicked(await ImagePicker.launchImageLibraryAsync(OPTIONS)));
      }
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return fail('accessDenied');
      return succeed(await readPicked(await ImagePicker.launchCameraAsync(OPTIONS)));
    } catch (error) {
      // Up to Android 9 the camera asks for storage access too.
      const refused = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
      return fail(refused ? 'accessDenied' : 'unreadable');
    }
  },
  recover: () =>
    ImagePicker.getPendingResultAsync()
      .then((pending) => (pending && 'assets' in pending ? readPicked(pending) : null))
      .catch(() => null),
  adopt: (jpeg) =>
    toReceiptJpeg(`data:image/jpeg;base64,${base64.encode(jpeg)}`).then(succeed, () =>
      fail('unreadable'),
    ),
  openSettings: () => Linking.openSettings(),
};
