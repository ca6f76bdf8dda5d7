import type { Sockets } from '@wireless-printing/core/ports/sockets';
import { host } from './host.web';

export const sockets: Sockets = {
  async connect(options) {
    const { id, certificateSha256 } = await host.call('connect', options);
    return {
      certificateSha256,
      write: (bytes) => host.call('write', { id, base64: bytes.toBase64() }),
      async read(maxBytes) {
        const base64 = await host.call('read', { id, maxBytes });
        return base64 === null ? null : Uint8Array.fromBase64(base64);
      },
      sendFile: (path, offset, length) => host.call('sendFile', { id, path, offset, length }),
      receiveFile: (path, length) => host.call('receiveFile', { id, path, length }),
      // A host that is gone has closed it already.
      close: () => void host.call('close', { id }).catch(() => undefined),
    };
  },
};
