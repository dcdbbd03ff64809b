export const receipts = {
  title: 'Receipt',
  photo: 'Photo of the receipt',
  view: 'View receipt',
  add: 'Add photo',
  replace: 'Replace photo',
  fromLibrary: 'From library',
  remove: 'Remove photo',
  saved: 'Photo saved',
  zoom: { in: 'Zoom in', out: 'Zoom out', whole: 'Show the whole receipt' },
  denied: {
    camera: 'Kittiwake may not use the camera',
    library: 'Kittiwake may not see your photos',
    advice: 'Allow access in the system settings. An expense also saves without a photo.',
    settings: 'Open settings',
  },
  unreadable: {
    camera: 'The camera gave no usable photo. Try again, or choose one from the library.',
    library: 'That file could not be read as a picture. Choose a JPEG or a PNG.',
  },
  missing: {
    keeper: 'This photo is not on this device.',
    crew: 'This photo is not in the shared copy. Ask the bookkeeper to show it.',
  },
  failed: {
    keeper: 'The photo could not be read from the device’s storage.',
    crew: 'The photo could not be fetched. It needs a connection the first time.',
  },
};
