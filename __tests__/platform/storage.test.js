import * as keychain from 'react-native-keychain';
import { MMKV } from 'react-native-mmkv';
import { createKeyValue } from '../../src/platform/keyValue';
import { secrets } from '../../src/platform/secrets';

jest.mock('../../src/platform/files', () => ({ PRIVATE_FOLDER: '/app' }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'first unlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test('a stored value can be listed and read', () => {
  const values = createKeyValue();
  values.set('theme', 'peony');
  expect(values.keys().map(values.get)).toEqual(['peony']);
});

test('a removed value reads as null', () => {
  const values = createKeyValue();
  values.set('theme', 'peony');
  values.remove('theme');
  expect(values.get('theme')).toBeNull();
});

describe('a value that a full phone refuses', () => {
  function setOnFullPhone() {
    const values = createKeyValue();
    const write = jest.spyOn(MMKV.prototype, 'set');
    write.mockImplementationOnce(() => {
      throw new Error('Failed to set theme!');
    });
    values.set('theme', 'peony');
    return { values, write: write.mockClear() };
  }

  test('can still be read', () => {
    expect(setOnFullPhone().values.get('theme')).toBe('peony');
  });

  test('is stored with the next one', () => {
    const { values, write } = setOnFullPhone();
    values.set('sort', 'year');
    expect(write).toHaveBeenCalledWith('theme', 'peony');
  });
});

test('the token is readable on a locked phone, and on no other', async () => {
  await secrets.set('token', 'abc');
  expect(keychain.setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'porchlight.token',
    accessible: 'first unlock',
  });
});

test.each([
  [{ password: 'abc' }, 'abc'],
  [false, null],
])("the keychain's %j reads as %j", async (entry, value) => {
  keychain.getGenericPassword.mockResolvedValue(entry);
  expect(await secrets.get('token')).toBe(value);
});

test('a locked keychain is not mistaken for a missing token', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));
  await expect(secrets.get('token')).rejects.toThrow('Locked');
});

test('removing a secret touches only its own entry', async () => {
  await secrets.remove('token');
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'porchlight.token',
  });
});
