import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { createTurns } from '../utils/createTurns';

const FINISHED = {
  id: 'finished',
  name: 'Finished downloads',
  importance: AndroidImportance.DEFAULT,
};
const ONGOING = {
  id: 'ongoing',
  name: 'Downloads in progress',
  importance: AndroidImportance.LOW,
};

// Android 15 crashes an app whose data-sync service has run for six hours in the
// background, and the library doesn't answer the system's warning.
const LONGEST_UNSEEN_MS = 5.5 * 60 * 60_000;

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export function createNotifications() {
  // The service lasts as long as its promise, or until it is told to stop.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // A tap only opens the app, but the library warns unless someone listens.
  notifee.onBackgroundEvent(async () => {});

  // A late update must not bring back a notice that has been hidden.
  const inTurn = createTurns();
  const onAndroid = action => async notice => {
    if (Platform.OS === 'android') {
      await inTurn(() => action(notice));
    }
  };

  let seenAtMs = Date.now();
  function showWhileAllowed(notice) {
    if (AppState.currentState === 'active') {
      seenAtMs = Date.now();
    }
    return Date.now() - seenAtMs < LONGEST_UNSEEN_MS
      ? showOngoing(notice)
      : notifee.stopForegroundService();
  }

  return {
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    show,
    showOngoing: onAndroid(showWhileAllowed),
    hideOngoing: onAndroid(() => notifee.stopForegroundService()),
  };
}

async function show({ id, title, body }) {
  if (isAllowed(await notifee.getNotificationSettings())) {
    const android = await androidOptions(FINISHED);
    await notifee.displayNotification({ id, title, body, android });
  }
}

async function showOngoing({ title, body, fraction }) {
  const android = {
    ...(await androidOptions(ONGOING)),
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
    ],
    ongoing: true,
    onlyAlertOnce: true,
    progress: { max: 100, current: Math.round(fraction * 100) },
  };
  await notifee.displayNotification({ id: ONGOING.id, title, body, android });
}

async function androidOptions(channel) {
  await notifee.createChannel(channel);
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
}
