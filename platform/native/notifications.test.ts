import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const GRANTED_STATUS = { status: 'granted', granted: true, canAskAgain: true };
const REQUEST = { identifier: 'visit-1', text: 'Visit', triggerAtMs: Date.UTC(2100, 0, 1) };

let library;
let notifications;

// Each test is a new process: the adapter has module state.
beforeEach(() => {
  jest.resetModules();
  library = jest.requireMock('expo-notifications');
  ({ notifications } = jest.requireActual('@/platform/native/notifications'));
});

function buildListedRequest({ identifier, text, triggerAtMs }) {
  return {
    identifier,
    content: { body: text, data: { triggerAtMs } },
    trigger: IS_ANDROID
      ? { type: 'date', value: triggerAtMs, repeats: false }
      : { type: 'timeInterval', seconds: 3599.4, repeats: false },
  };
}

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

test('a notification is shown in the foreground', async () => {
  const [handler] = library.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('Android alone gets a channel, which is private on the lock screen', async () => {
  await notifications.configureChannel('Visit reminders');

  const channel = {
    name: 'Visit reminders',
    importance: library.AndroidImportance.HIGH,
    lockscreenVisibility: library.AndroidNotificationVisibility.PRIVATE,
  };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    IS_ANDROID ? [['reminders', channel]] : [],
  );
});

describe('the permission', () => {
  test.each([
    ['a grant', 'granted', GRANTED_STATUS],
    ['iOS before the prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['Android 13 before the prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
    ['a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
    ['Android 13 with notifications disabled', 'denied', { ...GRANTED_STATUS, status: 'denied' }],
  ])('for %s is %s', async (_description, permission, status) => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, ...status });

    expect(await notifications.getPermission()).toBe(permission);
  });

  test('is denied on Android when the user has blocked the channel', async () => {
    library.getPermissionsAsync.mockResolvedValue(GRANTED_STATUS);
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: library.AndroidImportance.NONE,
    });

    expect(await notifications.getPermission()).toBe(IS_ANDROID ? 'denied' : 'granted');
  });

  test('is requested for alerts and sound', async () => {
    library.requestPermissionsAsync.mockResolvedValue(GRANTED_STATUS);

    expect(await notifications.requestPermission()).toBe('granted');
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('requests', () => {
  test('are scheduled with a date trigger on the channel', async () => {
    await notifications.schedule(REQUEST);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'visit-1',
      content: { body: 'Visit', data: { triggerAtMs: REQUEST.triggerAtMs }, priority: 'high' },
      trigger: { type: 'date', date: REQUEST.triggerAtMs, channelId: 'reminders' },
    });
  });

  test('are listed as they were scheduled, whatever form the trigger has', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([buildListedRequest(REQUEST)]);

    expect(await notifications.listPending()).toEqual([REQUEST]);
  });

  test('in the future get their Android alarms again, once a process', async () => {
    const overdueRequest = { ...REQUEST, identifier: 'visit-2', triggerAtMs: 1000 };
    library.getAllScheduledNotificationsAsync.mockResolvedValue(
      [REQUEST, overdueRequest].map(buildListedRequest),
    );

    await notifications.listPending();
    await notifications.listPending();

    const identifiers = library.scheduleNotificationAsync.mock.calls.map(
      ([request]) => request.identifier,
    );
    expect(identifiers).toEqual(IS_ANDROID ? ['visit-1'] : []);
  });

  test('are cancelled by identifier', async () => {
    await notifications.cancel('visit-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('visit-1');
  });
});

describe('taps', () => {
  test('include the one that launched the app, which is then cleared', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('visit-1'));
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['visit-1']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('include a repeated identifier', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];

    emitResponse(buildResponse('visit-1'));
    emitResponse(buildResponse('visit-1'));

    expect(listener.mock.calls).toEqual([['visit-1'], ['visit-1']]);
  });

  test('stop with the subscription', () => {
    const unsubscribe = notifications.subscribeToTaps(jest.fn());

    unsubscribe();

    const subscription = library.addNotificationResponseReceivedListener.mock.results[0].value;
    expect(subscription.remove).toHaveBeenCalled();
  });
});
