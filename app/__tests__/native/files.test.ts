import {files} from '../../services/native/files';
import {blobUtil, bytes, disk, valuesOf} from './memoryDisk';

jest.mock('react-native-blob-util', () => require('./memoryDisk').blobUtil);

beforeEach(() => disk.clear());

test('a file can be read, listed and shown, and goes with its folder', async () => {
  await files.write('user/a.jpg', bytes(0, 255, 7));
  expect(valuesOf(await files.read('user/a.jpg'))).toEqual([0, 255, 7]);
  expect(await files.list('user')).toEqual(['a.jpg']);
  expect(await files.uriOf('user/a.jpg')).toBe('file:///documents/user/a.jpg');
  await files.remove('user');
  expect(disk.size).toBe(0);
});

test('only reading fails for a missing file', async () => {
  expect(await files.uriOf('gone')).toBeNull();
  expect(await files.list('gone')).toEqual([]);
  await files.remove('gone');
  await expect(files.read('gone')).rejects.toThrow('No such file');
});

test('the later of two simultaneous writes stays', async () => {
  await Promise.all([files.write('a', bytes(1)), files.write('a', bytes(2))]);
  expect(valuesOf(await files.read('a'))).toEqual([2]);
});

test('a write that fails midway leaves the old file whole', async () => {
  await files.write('user/a', bytes(1));
  jest.spyOn(blobUtil.fs, 'writeFile').mockImplementationOnce(async path => {
    disk.set(path, '');
    throw new Error('Disk full');
  });
  await expect(files.write('user/a', bytes(2))).rejects.toThrow('Disk full');
  expect(await files.list('user')).toEqual(['a']);
  expect(valuesOf(await files.read('user/a'))).toEqual([1]);
});
