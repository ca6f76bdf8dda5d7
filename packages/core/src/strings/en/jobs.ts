export default {
  title: 'Print job',
  recent: 'Recent',
  states: {
    queued: 'Sending',
    sent: 'Sent to the printer',
    completed: 'Printed',
    cancelled: 'Cancelled',
    failed: 'Not printed',
  },
  sending: 'Sending page {{done}} of {{total}}',
  printAgain: 'Print again',
  cancel: 'Cancel job',
  errors: {
    dialogFailed: 'The system could not print this document. ({{reason}})',
    interrupted: 'The app closed while this job was being sent. Look in the tray before you retry.',
    printerForgotten: 'That printer has been removed. Open the document and choose another.',
  },
};
