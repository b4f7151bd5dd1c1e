import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {FileStore} from '../../../app/services/files';

const disk = createStore('preview-files', 'files');
const uris = new Map<string, string>();

const pathsUnder = async (folder: string) =>
  (await keys<string>(disk)).filter(path => path.startsWith(`${folder}/`));

export const files: FileStore = {
  write: async (path, bytes) => {
    await set(path, bytes, disk);
    uris.delete(path);
  },
  read: async path => {
    const bytes = await get<ArrayBuffer>(path, disk);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  },
  uriOf: async path => {
    const bytes = await get<ArrayBuffer>(path, disk);
    if (!bytes) {
      return null;
    }
    const uri = uris.get(path) ?? URL.createObjectURL(new Blob([bytes]));
    uris.set(path, uri);
    return uri;
  },
  list: async folder => {
    const names = (await pathsUnder(folder)).map(path =>
      path.slice(folder.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  },
  remove: async path => delMany([path, ...(await pathsUnder(path))], disk),
};
