/** Stands in for react-native-blob-util, and refuses what either platform refuses. */
export const disk = new Map();

const under = path =>
  [...disk.keys()].filter(each => each === path || each.startsWith(`${path}/`));

const existing = path => {
  if (under(path).length === 0) {
    throw new Error(`No such file: ${path}`);
  }
  return under(path);
};

export const blobUtil = {
  android: {getSDCardApplicationDir: async () => '/external/app'},
  fs: {
    dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
    exists: async path => under(path).length > 0,
    readFile: async path => disk.get(existing(path)[0]),
    writeFile: async (path, base64) => void disk.set(path, base64),
    ls: async path => existing(path).map(each => each.slice(path.length + 1)),
    unlink: async path => existing(path).forEach(each => disk.delete(each)),
    mv: async (from, to) => {
      if (disk.has(to)) {
        throw new Error(`Already there: ${to}`);
      }
      disk.set(to, disk.get(existing(from)[0])).delete(from);
    },
  },
};

export const bytes = (...values) => new Uint8Array(values).buffer;
export const valuesOf = buffer => [...new Uint8Array(buffer)];
