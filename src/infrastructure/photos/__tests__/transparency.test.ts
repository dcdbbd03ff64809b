import { bitmapOnWhite, transparentPixels } from '../transparency';

const read = (png) => transparentPixels(Buffer.from(png, 'base64'));

const picture = {
  width: 3,
  height: 2,
  rgba: Uint8Array.from([
    ...[0, 0, 0, 0, 0, 0, 0, 255, 200, 100, 50, 255],
    ...[0, 0, 0, 51, 10, 20, 30, 255, 90, 0, 90, 0],
  ]),
};

test.each([
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAYAAACddGYaAAAAG0lEQVR4AWOAgv8nUoz+MwCBMZeI3P8ohigGAEDiBX+0lfPfAAAAAElFTkSuQmCC',
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAYAAACddGYaAAAAHklEQVR4AWNkgID/J1KMGBgZGBiMuUTkzgS8sWEEADR5BRSzFRhFAAAAAElFTkSuQmCC',
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAYAAACddGYaAAAAHklEQVR4AWNigID/J1KM/jMxMDAYc4nIMUyao8EIAD6GBSd0Sj+bAAAAAElFTkSuQmCC',
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAYAAACddGYaAAAAHklEQVR4AWNmgID/J1KMGpgZGBiMuUTk0j4eMWIEADvBBaFlSwk2AAAAAElFTkSuQmCC',
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAYAAACddGYaAAAAHklEQVR4AWNhgID/J1KMGFgYGBiMuUTkGCbN0WAEADDiBCxsufadAAAAAElFTkSuQmCC',
])('reads a PNG written with filter %#', (png) => {
  expect(read(png)).toEqual(picture);
});

test('leaves an opaque picture alone, with or without an alpha channel', () => {
  const pngs = [
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4AWNgZGL+DwABFAEGJMkltwAAAABJRU5ErkJggg==',
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4AWNgZGIGAAAOAAfF7FgrAAAAAElFTkSuQmCC',
  ];
  expect(pngs.map(read)).toEqual([null, null]);
});

test('what is transparent becomes white, and print stays as it is', () => {
  expect([...bitmapOnWhite(picture).subarray(54)]).toEqual([
    ...[204, 204, 204, 30, 20, 10, 255, 255, 255, 0, 0, 0],
    ...[255, 255, 255, 0, 0, 0, 50, 100, 200, 0, 0, 0],
  ]);
});
