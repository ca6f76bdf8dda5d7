import type { Background } from '@wireless-printing/core/ports/background';
import Device from '../../modules/specs/NativeDevice';

let running = 0;

export const background: Background = {
  async during(title, work) {
    if (running++ === 0) Device.beginWork(title);
    try {
      return await work();
    } finally {
      if (--running === 0) Device.endWork();
    }
  },
};
