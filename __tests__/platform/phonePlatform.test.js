import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, NativeModules, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createPhonePlatform } from '../../src/platform/createPhonePlatform';
import { createFakePlatform } from '../../test/app/fakePlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir() {} }));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  registerForegroundService() {},
  onBackgroundEvent() {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-track-player', () => ({
  Capability: {},
  Event: {},
  RepeatMode: {},
  State: {},
  addEventListener() {},
  registerPlaybackService() {},
}));
jest.mock('react-native-google-cast', () => {
  throw new Error('The Cast library was loaded.');
});

const phone = createPhonePlatform();

const membersOf = platform =>
  Object.entries(platform).flatMap(([name, part]) =>
    typeof part === 'object'
      ? Object.keys(part).map(key => `${name}.${key}`)
      : name,
  );

test('the fake that tests use has everything that the phone has', () => {
  expect(membersOf(createFakePlatform())).toEqual(
    expect.arrayContaining(membersOf(phone)),
  );
});

test("Google's Cast code stays off until a viewer looks for a display", async () => {
  NativeModules.PorchlightCast = { startSearch: jest.fn() };
  await phone.cast.stopFinding();
  await phone.cast.disconnect();
  expect(NativeModules.PorchlightCast.startSearch).not.toHaveBeenCalled();
  await expect(phone.cast.findDisplays()).rejects.toThrow('was loaded');
});

test.each([
  ['android', true],
  ['ios', false],
])('whether %s asks for MKV files as they are is %s', async (os, playsMkv) => {
  const video = [{ codec: 'hevc', maxBitDepth: 10 }];
  NativeModules.PorchlightDecoders = {
    list: async () => ({ video, audio: [], hdr: ['hlg'] }),
  };
  jest.replaceProperty(Platform, 'OS', os);
  const device = await phone.video.capabilities();
  expect(device).toMatchObject({ video, hdr: ['hlg'] });
  expect(device.containers.includes('mkv')).toBe(playsMkv);
});

test('a link opened while the app runs arrives as its address', () => {
  const listener = jest.fn();
  phone.links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'porchlight://pair' });
  expect(listener).toHaveBeenCalledWith('porchlight://pair');
});

test('the screen stays on until it is released', () => {
  const release = phone.keepScreenOn();
  expect(activateKeepAwake).toHaveBeenCalled();
  release();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("a mistake is felt as the system's error pattern", () => {
  phone.haptics.error();
  expect(trigger).toHaveBeenCalledWith('notificationError');
});
