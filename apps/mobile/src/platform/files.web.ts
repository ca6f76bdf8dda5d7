import type { Files } from '@wireless-printing/core/ports/files';
import { fileUrl, host } from './host.web';

export const files: Files = {
  stat: (...input) => host.call('stat', input),
  list: (...input) => host.call('list', input),
  readText: (...input) => host.call('readText', input),
  writeText: (...input) => host.call('writeText', input),
  readBase64: (...input) => host.call('readBase64', input),
  appendBase64: (...input) => host.call('appendBase64', input),
  copy: (...input) => host.call('copy', input),
  move: (...input) => host.call('move', input),
  remove: (...input) => host.call('remove', input),
  uri: fileUrl,
};
