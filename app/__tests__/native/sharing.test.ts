import Share from 'react-native-share';
import {sharing} from '../../services/native/sharing';
import {bytes, disk, valuesOf} from './memoryDisk';

jest.mock('react-native-blob-util', () => require('./memoryDisk').blobUtil);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: async () => 'iVBO'}));

const csv = name => ({name, mimeType: 'text/csv', bytes: bytes(1)});

test('a captured view comes as bytes', async () => {
  expect(valuesOf(await sharing.capture({current: {}}))).toEqual([137, 80, 78]);
});

test('any name makes one file, in place of the last one shared', async () => {
  await sharing.share(csv('old.csv'));
  await sharing.share(csv('../شوط #1.csv'));
  expect([...disk.keys()]).toEqual(['/cache/sharing/..-شوط -1.csv']);
  const {url, type} = Share.open.mock.lastCall[0];
  expect(disk.has(decodeURI(new URL(url).pathname))).toBe(true);
  expect(type).toBe('text/csv');
});

test('closing the sheet is no failure, but a sheet that cannot open is', async () => {
  Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });
  await expect(sharing.share(csv('a.csv'))).resolves.toBeUndefined();
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(sharing.share(csv('a.csv'))).rejects.toThrow('No activity');
});
