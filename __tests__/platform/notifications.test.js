import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { createNotifications } from '../../src/platform/notifications';

jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  registerForegroundService: jest.fn(),
  onBackgroundEvent: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  stopForegroundService: jest.fn(),
}));

const ALERT = { id: 'film', title: 'Downloaded', body: 'Harbour Lights' };
const NOTICE = { title: 'Downloading', body: 'Harbour Lights', fraction: 0.42 };

const givenPermission = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a finished download shows an alert that opens the app', async () => {
  givenPermission(AuthorizationStatus.AUTHORIZED);
  await createNotifications().show(ALERT);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...ALERT,
    android: { pressAction: { id: 'default' } },
  });
});

test('no alert shows when notifications are denied', async () => {
  givenPermission(AuthorizationStatus.DENIED);
  await createNotifications().show(ALERT);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('Android keeps downloading under a data-sync service', async () => {
  await createNotifications().showOngoing(NOTICE);
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1],
    progress: { max: 100, current: 42 },
  });
});

test('a late update never brings back a hidden notice', async () => {
  const notifications = createNotifications();
  await Promise.all([
    notifications.showOngoing(NOTICE),
    notifications.hideOngoing(),
  ]);
  const [shownAt] = notifee.displayNotification.mock.invocationCallOrder;
  const [hiddenAt] = notifee.stopForegroundService.mock.invocationCallOrder;
  expect(shownAt).toBeLessThan(hiddenAt);
});

test.each([
  ['ends before Android would crash an app in the background', 'background', 1],
  ['goes on all day while the app is in use', 'active', 0],
])('the service %s', async (_, appState, stopCount) => {
  jest.useFakeTimers();
  const notifications = createNotifications();
  AppState.currentState = appState;
  jest.advanceTimersByTime(5.9 * 60 * 60_000);
  await notifications.showOngoing(NOTICE);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(stopCount);
});

test('iOS shows no notice while it downloads', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createNotifications().showOngoing(NOTICE);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
