import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {FileStore} from '../../../app/services/files';

const disk = createStore('preview-files', 'files');

const pathsUnder = async (folder: string) =>
  (await keys<string>(disk)).filter(path => path.startsWith(`${folder}/`));

export const files: FileStore = {
  write: (path, bytes) => set(path, bytes, disk),
  read: async path => {
    const bytes = await get<ArrayBuffer>(path, disk);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  },
  uriOf: async path => {
    const bytes = await get<ArrayBuffer>(path, disk);
    return bytes
      ? `data:image/jpeg;base64,${new Uint8Array(bytes).toBase64()}`
      : null;
  },
  list: async folder => {
    const names = (await pathsUnder(folder)).map(path =>
      path.slice(folder.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  },
  remove: async path => delMany([path, ...(await pathsUnder(path))], disk),
};
