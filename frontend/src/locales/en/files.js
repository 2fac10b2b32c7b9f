export default {
  attach: 'Attach',
  sources: { camera: 'Take a photo', gallery: 'Photos and videos', files: 'Documents' },
  sourceHints: {
    camera: 'Opens the camera',
    gallery: 'Videos up to {{minutes}} minutes',
    files: 'PDF, JPEG or PNG up to {{megabytes}} MB. Filed in Documents',
  },
  cameraDenied: 'This app is not allowed to use the camera.',
  libraryDenied: 'This app is not allowed to use your photos.',
  openSettings: 'Open settings',
  refused: '{{name}} was not attached. {{reason}}',
  pickFailed: 'The file could not be read. Please choose it again.',
  save: 'Save',
  share: 'Share',
  saveFailed: 'That did not work. Please check that the device has free space, and try again.',
};
