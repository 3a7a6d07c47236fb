import { randomBytes } from 'node:crypto';
import { createStore } from '../../src/utils/createStore';
import { onBackButton } from '../../src/platform/backButton';
import { createFakeAudio } from './fakes/audio';
import { createFakeCast } from './fakes/cast';
import { createFakeDiscovery } from './fakes/discovery';
import { createFakeFiles } from './fakes/files';
import { createFakeLinks } from './fakes/links';
import { createFakeNetworkState } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeKeyValue, createFakeSecrets } from './fakes/storage';
import { createFakeTransfers } from './fakes/transfers';
import { createFakeVideo } from './fakes/video';

/**
 * A phone in memory (see docs/platform.md). To restart the app, build new
 * services on the same platform. `overrides` replaces whole parts.
 */
export function createFakePlatform(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    os: 'android',
    deviceName: 'Test phone',
    randomBytes: count => new Uint8Array(randomBytes(count)),
    openSystemSettings: jest.fn(),
    keyValue: createFakeKeyValue(),
    secrets: createFakeSecrets(),
    network: createFakeNetworkState(),
    discovery: createFakeDiscovery(),
    video: createFakeVideo(),
    audio: createFakeAudio(),
    cast: createFakeCast(),
    files,
    transfers: createFakeTransfers(files),
    notifications: createFakeNotifications(),
    haptics: {
      select: jest.fn(),
      impact: jest.fn(),
      success: jest.fn(),
      error: jest.fn(),
    },
    keepScreenOn: jest.fn(() => jest.fn()),
    onBackButton,
    screenReader: createStore(false),
    links: createFakeLinks(),
    ...overrides,
  };
}
