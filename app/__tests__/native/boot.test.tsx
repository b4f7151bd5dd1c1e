import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';

// Every library's own JavaScript runs. Only its compiled half is missing.
const compiledHalves = {
  ImagePicker: {},
  NotifeeApiModule: {},
  ReactNativeBlobUtil: {},
  ReactNativeKCKeepAwake: {},
  RNCConfigModule: {
    getConfig: () => ({config: {SERVER_URL: 'https://midmar.invalid'}}),
  },
  RNCDatePicker: {},
  RNCGeolocation: {},
  RNCImageCropPicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNLocalize: {
    getLocales: () => [
      {languageCode: 'ur', countryCode: 'PK', languageTag: 'ur-PK'},
      {languageCode: 'ar', countryCode: 'AE', languageTag: 'ar-AE'},
    ],
  },
  RNMapsAirModule: {},
  RNPermissions: {},
  RNShare: {},
  RNSpeech: {},
  RNViewShot: {},
};

for (const [name, members] of Object.entries(compiledHalves)) {
  NativeModules[name] = new Proxy(
    {getConstants: () => ({}), ...members},
    {get: (known, member) => known[member] ?? (async () => null)},
  );
}

const register = jest.spyOn(AppRegistry, 'registerComponent');
const notifee = require('@notifee/react-native').default;
const handlers = [
  'onForegroundEvent',
  'onBackgroundEvent',
  'registerForegroundService',
].map(name => jest.spyOn(notifee, name));

require('../../index');

test(`the shipped entry point boots to Sign-in in the phone's language on ${Platform.OS}`, async () => {
  const [name, provide] = register.mock.lastCall;
  const Midmar = provide();
  render(<Midmar />);

  expect(name).toBe('Midmar');
  handlers.forEach(handler => expect(handler).toHaveBeenCalledTimes(1));
  expect(
    await screen.findByRole(
      'button',
      {name: 'تسجيل الدخول'},
      {timeout: 60_000},
    ),
  ).toBeOnTheScreen();
});
