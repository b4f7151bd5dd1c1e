import Speech from '@mhpdev/react-native-speech';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {keepAwake} from '../../services/native/keepAwake';
import {speech} from '../../services/native/speech';

jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('a language can be spoken only with an engine and a voice for it', async () => {
  Speech.getAvailableVoices
    .mockResolvedValueOnce([{language: 'ar-001'}])
    .mockResolvedValueOnce([])
    .mockRejectedValueOnce(new Error('No engine'));
  expect(await speech.canSpeak('ar')).toBe(true);
  expect(await speech.canSpeak('ar')).toBe(false);
  expect(await speech.canSpeak('ar')).toBe(false);
});

test('a new split cuts off the last one', async () => {
  let queue = [];
  Speech.stop.mockImplementation(async () => (queue = []));
  Speech.speak.mockImplementation(async (text, {language}) =>
    queue.push([text, language]),
  );
  await speech.speak('500', 'ar');
  await speech.speak('1000', 'ar');
  expect(queue).toEqual([['1000', 'ar']]);
});

test('the screen stays on until every caller lets go', () => {
  const [first, second] = [keepAwake(), keepAwake()];
  expect(activateKeepAwake).toHaveBeenCalled();
  first();
  first();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  second();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
