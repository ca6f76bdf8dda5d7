export default { errors: { dialogFailed: 'The system could not print this document. ({{reason}})' } };
