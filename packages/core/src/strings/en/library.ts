export default {
  errors: {
    changed: 'This document was changed meanwhile. Open it again.',
    outsideFolder: 'That path is outside the data folder.',
    newerDatabase: 'Your documents were saved by a newer version of this app. Update the app to open them.',
    damagedDatabase: 'The list of your documents cannot be read. Nothing has been deleted. ({{reason}})',
  },
};
