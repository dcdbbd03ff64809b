import { expect } from './app';

/** A picture whose left half is black and whose right half is `ground`. */
export async function drawPicture(page, { width, height, type = 'image/jpeg', ground = 'white' }) {
  const address = await page.evaluate(
    ({ width, height, type, ground }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      pen.fillRect(0, 0, width / 2, height);
      pen.fillStyle = ground;
      pen.fillRect(width / 2, 0, width / 2, height);
      return canvas.toDataURL(type);
    },
    { width, height, type, ground },
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

export async function pickFile(user, button, file) {
  const chooser = user.page.waitForEvent('filechooser');
  await user.tap(button);
  await (await chooser).setFiles(file);
}

/** In the expense form or an expense's detail. */
export const choosePhoto = (user, buffer, mimeType = 'image/jpeg') =>
  pickFile(user, 'From library', { name: 'receipt', mimeType, buffer });

export const photoOnScreen = (user) =>
  user.page.getByAltText('Photo of the receipt').filter({ visible: true }).last();

/** The stored JPEG behind the picture on screen, and whether each corner is dark or light. */
export async function shownPhoto(user) {
  await expect(photoOnScreen(user)).toBeVisible();
  const { address, ...seen } = await photoOnScreen(user).evaluate(async (image) => {
    await image.decode();
    const pen = Object.assign(document.createElement('canvas'), { width: 8, height: 8 }).getContext(
      '2d',
    );
    pen.drawImage(image, 0, 0, 8, 8);
    const shade = (x, y) => (pen.getImageData(x, y, 1, 1).data[0] < 128 ? 'dark' : 'light');
    return {
      address: image.src,
      size: [image.naturalWidth, image.naturalHeight],
      topRight: shade(7, 0),
      bottomLeft: shade(0, 7),
    };
  });
  return { ...seen, bytes: Buffer.from(address.split(',')[1], 'base64') };
}
