export default {
  notes: {
    fontReplaced: 'Fonts that this device lacks were replaced, so lines may break differently: {{names}}.',
    previewOnly: 'Only the preview saved in this file can be shown. For every page, export it as a PDF.',
    remotePictures: 'Pictures from the internet were not loaded.',
    filesSkipped: 'Left out, because they can’t be opened: {{names}}.',
    partlyShown: 'Part of this file can’t be shown. Check the pages before you print.',
  },
  errors: {
    nestedTooDeep: 'This file holds archives more than {{limit}} deep. Unpack it and open the files inside.',
    archiveTooLarge:
      'This archive unpacks to more than {{megabytes}} MB or {{files}} files. Unpack it and open the files inside.',
    textTooLong:
      'This file has more than {{megabytes}} MB of text, the most that can be laid out. Split it first.',
    nothingPrintable: 'There is nothing in this file that can be printed.',
    undecodable:
      'This {{format}} picture is damaged, or this device can’t decode it. Save it as a JPEG and open that.',
  },
};
