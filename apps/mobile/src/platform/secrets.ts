import type { Secrets } from '@wireless-printing/core/ports/secrets';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const secrets: Secrets = {
  async get(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, value) {
    const saved = await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The keychain refused the value.');
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
