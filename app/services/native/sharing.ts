import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {SharingService} from '../sharing';
import {decodeBase64, fs, removeIfThere, writeBytes} from './disk';

const NOT_IN_FILE_NAMES = /[/\\:*?"<>|%#]/g;

export const sharing: SharingService = {
  capture: async view =>
    decodeBase64(await captureRef(view, {format: 'png', result: 'base64'})),
  share: async ({name, mimeType, bytes}) => {
    const folder = `${fs.dirs.CacheDir}/sharing`;
    const fileName = name.replace(NOT_IN_FILE_NAMES, '-');
    // The receiving app may read after the sheet closes, so a file stays until the next share.
    await removeIfThere(folder);
    await writeBytes(`${folder}/${fileName}`, bytes);
    await Share.open({
      url: `file://${folder}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
