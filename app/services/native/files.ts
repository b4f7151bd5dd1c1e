import pLimit from 'p-limit';
import type {FileStore} from '../files';
import {fs, readBytes, removeIfThere, writeBytes} from './disk';

const UNFINISHED = '.part';

const absolute = (path: string) => `${fs.dirs.DocumentDir}/${path}`;

const inTurn = pLimit(1);

export const files: FileStore = {
  // Named only once it is whole, so that an app killed midway leaves no half photo.
  write: (path, bytes) =>
    inTurn(async () => {
      const target = absolute(path);
      await writeBytes(target + UNFINISHED, bytes);
      await removeIfThere(target);
      await fs.mv(target + UNFINISHED, target);
    }),
  read: path => readBytes(absolute(path)),
  uriOf: async path =>
    (await fs.exists(absolute(path))) ? `file://${absolute(path)}` : null,
  list: async folder => {
    const path = absolute(folder);
    const names = (await fs.exists(path)) ? await fs.ls(path) : [];
    return names.filter(name => !name.endsWith(UNFINISHED));
  },
  remove: path => inTurn(() => removeIfThere(absolute(path))),
};
