export default {
  title: 'Printers',
  systemDialog: 'System print dialog',
  systemDialogHint: 'Choose a printer when you print',
  change: 'Change',
  addHeading: 'Add a printer',
  address: 'Printer address',
  addressHint: 'Its IP address or name, shown on the printer’s own screen or network page.',
  add: 'Add printer',
  forget: 'Forget {{name}}',
  openTray: 'Open the virtual printer’s tray',
  supply: '{{name}}: {{percent}}%',
  states: {
    checking: 'Checking…',
    offline: 'Not answering',
    ready: 'Ready',
    busy: 'Printing',
    jam: 'Paper jam',
    noPaper: 'Out of paper',
    coverOpen: 'Cover open',
    noInk: 'Out of ink or toner',
    paused: 'Paused',
  },
  errors: {
    badAddress: 'That is not a printer address. It should look like 192.168.1.20 or printer.local.',
    noAnswer:
      'The printer at {{host}} is not answering. Check that it is on and on the same Wi-Fi, then try again.',
    notDriverless:
      'This device does not take driverless (AirPrint or Mopria) jobs. Try the system print dialog.',
    badReply: 'The printer sent an answer that cannot be read. Restart it and try again.',
    certificateChanged:
      'This printer’s security certificate has changed, so nothing was sent. If you reset or updated it, add it again.',
    passwordNeeded: 'This printer asks for a password. Print to it through the system dialog.',
    refused: 'The printer refused the job. ({{reason}})',
    formatRefused: 'The printer could not read the document, and printed nothing.',
    busy: 'The printer stayed busy, and nothing was sent. Try again when it is free.',
    dropped:
      'The connection broke during the job, so some pages may have printed. Look in the tray before you retry.',
    aborted: 'The printer gave up on this job. Look in the tray before you retry.',
  },
};
