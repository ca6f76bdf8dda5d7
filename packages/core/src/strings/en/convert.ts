export default {
  notes: {
    fontReplaced: 'Fonts that this device lacks were replaced, so lines may break differently: {{names}}.',
    previewOnly: 'Only the preview saved in this file can be shown. For every page, export it as a PDF.',
    remotePictures: 'Pictures from the internet were not loaded.',
    filesSkipped: 'Left out, because they can’t be opened: {{names}}.',
    partlyShown: 'Part of this file can’t be shown. Check the pages before you print.',
  },
  mail: {
    from: 'From',
    to: 'To',
    cc: 'Cc',
    date: 'Date',
    attachments: 'Attachments',
    noSubject: 'No subject',
  },
  card: {
    unnamed: 'Unnamed contact',
    phone: 'Phone',
    mobile: 'Mobile',
    home: 'Home',
    work: 'Work',
    fax: 'Fax',
    email: 'Email',
    address: 'Address',
    website: 'Website',
    birthday: 'Birthday',
    note: 'Note',
  },
  event: {
    untitled: 'Untitled event',
    when: 'When',
    due: 'Due',
    repeats: 'Repeats',
    where: 'Where',
    organiser: 'Organiser',
    guests: 'Guests',
  },
  errors: {
    nestedTooDeep: 'This file holds archives more than {{limit}} deep. Unpack it and open the files inside.',
    archiveTooLarge:
      'This archive unpacks to more than {{megabytes}} MB or {{files}} files. Unpack it and open the files inside.',
    archiveLocked: 'This archive has a password. Unpack it and open the files inside.',
    bookProtected: 'This book is copy-protected, so it can’t be printed.',
    nothingPrintable: 'There is nothing in this file that can be printed.',
    noPreview: 'This iWork file was saved without a preview. Export it as a PDF and open that.',
    undecodable:
      'This {{format}} picture is damaged, or this device can’t decode it. Save it as a JPEG and open that.',
    textTooLong:
      'This file has more than {{megabytes}} MB of text, the most that can be laid out. Split it first.',
    badAddress: 'That is not a web address. It should look like example.com/page.',
    pageUnreachable: 'The page could not be loaded. Check the address and your connection. ({{reason}})',
  },
};
