import {View} from 'react-native';

/** Listeners, and a way for the test to call them. */
const createSignal = () => {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    listen: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const bytesOf = entries =>
  [...entries].reduce(
    (sum, [key, value]) => sum + Buffer.byteLength(key + value),
    0,
  );

/** AsyncStorage with Android's limits: no entry over 2 MB can be read, and it is full at 6 MB. */
export const createStorage = (stored = []) => {
  const entries = new Map(stored);
  const storage = {
    entries,
    capacityBytes: 6_000_000,
    usedBytes: () => bytesOf(entries),
    getItem: async key => {
      if (Buffer.byteLength(entries.get(key) ?? '') > 2_000_000) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return entries.get(key) ?? null;
    },
    getMany: async keys =>
      Object.fromEntries(
        await Promise.all(
          keys.map(async key => [key, await storage.getItem(key)]),
        ),
      ),
    setMany: async values => {
      const written = Object.entries(values);
      if (bytesOf(new Map([...entries, ...written])) > storage.capacityBytes) {
        throw new Error('Database or disk is full');
      }
      written.forEach(([key, value]) => entries.set(key, value));
    },
    setItem: (key, value) => storage.setMany({[key]: value}),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    removeItem: key => storage.removeMany([key]),
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
};

export const createFiles = (stored = []) => {
  const contents = new Map(stored);
  const under = folder =>
    [...contents.keys()].filter(path => path.startsWith(`${folder}/`));
  return {
    contents,
    write: async (path, bytes) => void contents.set(path, bytes),
    read: async path =>
      contents.get(path) ?? Promise.reject(new Error(`No file at ${path}`)),
    uriOf: async path => (contents.has(path) ? `file:///${path}` : null),
    list: async folder =>
      under(folder).map(path => path.slice(folder.length + 1)),
    remove: async path =>
      [path, ...under(path)].forEach(each => contents.delete(each)),
  };
};

const createNetInfo = link => {
  const changes = createSignal();
  return {
    configure: jest.fn(),
    addEventListener: listener => {
      listener({isConnected: link.online});
      return changes.listen(listener);
    },
    report: isConnected => changes.emit({isConnected}),
  };
};

const createAppState = () => {
  const changes = createSignal();
  return {
    currentState: 'active',
    addEventListener: (_type, listener) => ({remove: changes.listen(listener)}),
    report: changes.emit,
  };
};

const resolving = (value?) => jest.fn().mockResolvedValue(value);

/**
 * In-memory `Services` on a link to the memory server. Calls are `jest.fn`s, and
 * `report`, `moveTo` and `tap` play the phone's side. The views keep their props.
 */
export const createServices = (link, overrides = {}) => {
  const positions = createSignal();
  const taps = createSignal();
  return {
    server: link,
    storage: createStorage(),
    netInfo: createNetInfo(link),
    appState: createAppState(),
    appVersion: '1.0.0 (1)',
    phoneLanguage: 'en',
    files: createFiles(),
    location: {watch: jest.fn(positions.listen), moveTo: positions.emit},
    notifications: {
      show: resolving(),
      onTap: taps.listen,
      tap: taps.emit,
      startFollowing: resolving(),
      stopFollowing: resolving(),
      clear: resolving(),
    },
    permissions: {
      check: resolving('granted'),
      request: resolving('granted'),
      openSettings: resolving(),
    },
    photos: {pickSquare: resolving({outcome: 'cancelled'})},
    sharing: {capture: resolving(new ArrayBuffer(1)), share: resolving()},
    speech: {canSpeak: resolving(true), speak: resolving(), stop: resolving()},
    keepAwake: jest.fn(() => jest.fn()),
    DayPicker: props => <View testID="day-picker" {...props} />,
    Gradient: View,
    MapView: props => <View testID="map" {...props} />,
    ...overrides,
  };
};
