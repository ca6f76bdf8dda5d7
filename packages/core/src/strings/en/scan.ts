export default {
  title: 'Scan',
  hint: 'Lay the pages on a plain surface in good light. They become one PDF in Files.',
  start: 'Scan pages',
  documentTitle: 'Scan {{date}}',
  errors: {
    cameraDenied: 'This app is not allowed to use the camera. Allow it in Settings to scan.',
    unavailable:
      'The scanner cannot open on this device. Photograph the pages, and choose Photos on the Print tab.',
  },
};
