import Config from 'react-native-config';
import {readServerUrl} from '../../services/native/serverUrl';

jest.mock('react-native-config', () => ({}));

const read = (url, isDebug) => {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  Config.SERVER_URL = url;
  return readServerUrl();
};

test('spaces and a closing slash are dropped', () => {
  expect(read(' https://example.com/api/ ', false)).toBe(
    'https://example.com/api',
  );
});

test('plain HTTP is for debug builds only', () => {
  expect(read('http://127.0.0.1:3000', true)).toBe('http://127.0.0.1:3000');
  expect(() => read('http://127.0.0.1:3000', false)).toThrow('in a release');
});

test.each([
  [undefined, 'is missing'],
  ['', 'is missing'],
  ['example.com', 'must be an address'],
])('%j stops the app with the setting named', (url, rule) => {
  expect(() => read(url, true)).toThrow(`SERVER_URL ${rule}`);
});
