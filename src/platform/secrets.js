import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceOf = name => `porchlight.${name}`;

export const secrets = {
  async get(name) {
    const entry = await getGenericPassword({ service: serviceOf(name) });
    return entry ? entry.password : null;
  },
  async set(name, value) {
    await setGenericPassword(name, value, {
      service: serviceOf(name),
      // Secrets can be read while music plays on a locked phone, and never move
      // to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(name) {
    await resetGenericPassword({ service: serviceOf(name) });
  },
};
