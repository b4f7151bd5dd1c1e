import {fromByteArray, toByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';

export const {fs} = BlobUtil;

export const decodeBase64 = (base64: string): ArrayBuffer =>
  new Uint8Array(toByteArray(base64)).buffer;

export const readBytes = async (path: string) =>
  decodeBase64((await fs.readFile(path, 'base64')) as string);

/** Creates the folders on the way. */
export const writeBytes = (path: string, bytes: ArrayBuffer) =>
  fs.writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');

export const removeIfThere = async (path: string) => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};
