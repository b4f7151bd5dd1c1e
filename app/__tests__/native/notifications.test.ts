// Notifee's own JavaScript runs, so its validators judge every notification.
const target = {screen: 'liveRace', raceId: 'race', roundId: 'round'};
const notice = {title: 'Round started', body: 'Heat <b> & co', target};
const message = {...notice, seq: 1, sentAt: '2027-01-09T06:00:00Z'};

const settle = () => new Promise(resolve => setImmediate(resolve));

const launch = (os = 'android') => {
  jest.resetModules();
  const {AppState, NativeModules, Platform} = require('react-native');
  Platform.OS = os;
  AppState.currentState = 'active';
  const native = {ANDROID_API_LEVEL: 36};
  for (const method of [
    'addListener',
    'removeListeners',
    'createChannel',
    'displayNotification',
    'getInitialNotification',
    'stopForegroundService',
    'cancelAllNotifications',
  ]) {
    native[method] = jest.fn(async () => null);
  }
  NativeModules.NotifeeApiModule = native;
  const {EventType} = require('@notifee/react-native');
  const {
    onNotificationEvent,
  } = require('../../services/native/notifications/taps');
  const shown = () => native.displayNotification.mock.lastCall?.[0];
  return {
    ...require('../../services/native/notifications/following'),
    ...require('../../services/native/notifications').notifications,
    AppState,
    native,
    shown,
    send: type =>
      onNotificationEvent({
        type: EventType[type],
        detail: {notification: shown()},
      }),
  };
};

test('Android shows a message on its channel, with typed text kept as text', async () => {
  const phone = launch();
  await phone.show(message, 'Rounds');
  expect(phone.native.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'rounds',
    name: 'Rounds',
  });
  expect(phone.shown()).toMatchObject({
    body: 'Heat &#60;b&#62; &#38; co',
    android: {
      channelId: 'rounds',
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    },
  });
});

test('iOS shows the text as it is, and starts no service', async () => {
  const phone = launch('ios');
  await phone.startFollowing(notice, 'Following');
  expect(phone.shown()).toBeUndefined();
  await phone.show(message, 'Rounds');
  expect(phone.shown().body).toBe(notice.body);
});

test.each([
  ['an event as well', 'PRESS'],
  ['no event', 'DELIVERED'],
])(
  'the tap that starts the app is reported once, with %s',
  async (_name, event) => {
    const phone = launch();
    await phone.show(message, 'Rounds');
    phone.native.getInitialNotification.mockResolvedValue({
      notification: phone.shown(),
    });
    phone.send(event);
    const listener = jest.fn();
    const stop = phone.onTap(listener);
    await settle();
    stop();
    phone.onTap(listener);
    await settle();
    expect(listener.mock.calls).toEqual([[target]]);
  },
);

test('each tap on the ongoing notice counts, and a swipe does not', async () => {
  const phone = launch();
  const listener = jest.fn();
  phone.onTap(listener);
  await phone.startFollowing(notice, 'Following');
  ['PRESS', 'DISMISSED', 'PRESS'].forEach(phone.send);
  expect(listener.mock.calls).toEqual([[target], [target]]);
});

test('the service task lasts until following stops', async () => {
  const phone = launch();
  await phone.startFollowing(notice, 'Following');
  expect(phone.shown().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1],
  });
  const ended = jest.fn();
  const task = phone.runWhileFollowing().then(ended);
  await settle();
  expect(ended).not.toHaveBeenCalled();
  await phone.stopFollowing();
  await task;
  expect(phone.native.stopForegroundService).toHaveBeenCalled();
});

test('a stop right after a start has the last word', async () => {
  const {native, ...phone} = launch();
  await Promise.all([
    phone.startFollowing(notice, 'Following'),
    phone.stopFollowing(),
  ]);
  expect(
    native.stopForegroundService.mock.invocationCallOrder[0],
  ).toBeGreaterThan(native.displayNotification.mock.invocationCallOrder[0]);
  await expect(phone.runWhileFollowing()).resolves.toBeUndefined();
});

test('in the background, the service waits for the app to return', async () => {
  const phone = launch();
  phone.AppState.currentState = 'background';
  await phone.startFollowing(notice, 'Following');
  expect(phone.shown()).toBeUndefined();
  phone.AppState.currentState = 'active';
  phone.AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(phone.shown().id).toBe('following');
});

test('clearing leaves the next user no notice and no tap', async () => {
  const phone = launch();
  await phone.show(message, 'Rounds');
  phone.send('PRESS');
  await phone.clear();
  const listener = jest.fn();
  phone.onTap(listener);
  await settle();
  expect(listener).not.toHaveBeenCalled();
  expect(phone.native.cancelAllNotifications).toHaveBeenCalled();
  expect(phone.native.stopForegroundService).toHaveBeenCalled();
});
