import { base64 } from '@scure/base';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoSource } from '@/core/interfaces/photos';
import { fail, succeed } from '@/core/result';

const MAX_WIDTH = 1600;

async function toReceiptJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (image.width > MAX_WIDTH) image = await context.resize({ width: MAX_WIDTH }).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  return base64.decode(saved.base64 ?? '');
}

export const photos: PhotoSource = {
  async take(origin) {
    const fromCamera = origin === 'camera';
    if (fromCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return fail('accessDenied');
    }
    try {
      const launch = fromCamera
        ? ImagePicker.launchCameraAsync
        : ImagePicker.launchImageLibraryAsync;
      const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
      return succeed(asset ? await toReceiptJpeg(asset.uri) : null);
    } catch {
      return fail('unreadable');
    }
  },
  openSettings: () => Linking.openSettings(),
};
