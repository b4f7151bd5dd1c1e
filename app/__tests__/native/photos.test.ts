import {Platform} from 'react-native';
import Cropper from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photos} from '../../services/native/photos';
import {disk, valuesOf} from './memoryDisk';

jest.mock('react-native-blob-util', () => require('./memoryDisk').blobUtil);
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const labels = {title: 'Crop', choose: 'Use', cancel: 'Cancel'};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  disk.clear();
  disk.set('/cache/my copy.jpg', '');
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/my%20copy.jpg'}],
  });
  Cropper.openCropper.mockImplementation(async () => {
    disk.set('/external/app/files/Pictures/square.jpg', '/9j/');
    return {path: 'file:///external/app/files/Pictures/square.jpg'};
  });
});

test('a photo is cropped to 1024 px square and leaves no copies', async () => {
  const photo = await photos.pickSquare('gallery', labels);
  expect(valuesOf(photo.jpeg)).toEqual([0xff, 0xd8, 0xff]);
  expect(Cropper.openCropper.mock.calls[0][0]).toMatchObject({
    width: 1024,
    height: 1024,
    cropperChooseText: 'Use',
  });
  expect(Cropper.clean).toHaveBeenCalled();
  expect(disk.size).toBe(0);
});

test('a failure to tidy up does not lose the photo', async () => {
  Cropper.clean.mockRejectedValueOnce(new Error('Busy'));
  expect((await photos.pickSquare('gallery', labels)).outcome).toBe('picked');
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'unavailable'],
  [
    {errorCode: 'others', errorMessage: 'Unsupported file type'},
    'not_an_image',
  ],
  [{assets: [{}]}, 'not_an_image'],
])('the picker answering %j is %s', async (answer, outcome) => {
  launchCamera.mockResolvedValue(answer);
  expect(await photos.pickSquare('camera', labels)).toEqual({outcome});
  expect(Cropper.openCropper).not.toHaveBeenCalled();
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'not_an_image'],
  ['E_CROPPER_IMAGE_NOT_FOUND', 'not_an_image'],
  ['E_LOW_MEMORY_ERROR', 'unavailable'],
])('the cropper failing with %s is %s', async (code, outcome) => {
  Cropper.openCropper.mockRejectedValue({code});
  expect(await photos.pickSquare('gallery', labels)).toEqual({outcome});
  expect(disk.size).toBe(0);
});
