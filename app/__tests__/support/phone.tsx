import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createMemoryServer} from '../../../dev/memoryServer';
import {signIn} from '../../redux/actions/session';
import {createStore} from '../../redux/store';
import {startStore} from '../../redux/store/startStore';
import {createFiles, createServices, createStorage} from './services';

const running = new Set();

afterEach(() => act(() => running.forEach(phone => phone.stop())));

/** Moves Jest's fake clock, and lets all work that falls due run to its end. */
export const elapse = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Long enough for the cache to be written, and too short for a retry or a poll. */
export const settle = () => elapse(300);

/** The app's store without its screens, on a link of its own. Needs Jest's fake timers. */
export const startPhone = async (server, overrides = {}) => {
  const link = overrides.server ?? server.connect();
  let stopStore;
  const launch = async services => {
    phone.services = createServices(link, services);
    phone.store = createStore(phone.services);
    stopStore = startStore(phone.store);
    running.add(phone);
    await settle();
  };
  const phone = {
    link,
    services: null,
    store: null,
    dispatch: action => phone.store.dispatch(action),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),
    /** The requests to one route, or else all that write. */
    sent: (route?) =>
      link.requests.filter(request =>
        route ? request.route === route : !request.route.startsWith('GET'),
      ),
    signIn: async ({credentials}) => {
      await phone.dispatch(signIn(credentials));
      await settle();
    },
    setOnline: async online => {
      link.online = online;
      act(() => phone.services.netInfo.report(online));
      await settle();
    },
    setAppState: async status => {
      act(() => phone.services.appState.report(status));
      await settle();
    },
    stop: () => {
      stopStore();
      running.delete(phone);
    },
    /** Kills the app and opens it again with only what had reached the disk. */
    restart: () => {
      const storage = createStorage(phone.services.storage.entries);
      const files = createFiles(phone.services.files.contents);
      phone.stop();
      return launch({...overrides, storage, files});
    },
    renderHook: (useHook, Around = ({children}) => children) =>
      renderHook(useHook, {
        wrapper: ({children}) => (
          <Provider store={phone.store}>
            <Around>{children}</Around>
          </Provider>
        ),
      }),
  };
  await launch(overrides);
  return phone;
};

/** A server, an owner with whatever `prepare` makes, and a phone on which they have signed in. */
export const signedInPhone = async (prepare?) => {
  const server = createMemoryServer();
  const owner = await server.signUp();
  const prepared = await prepare?.(owner, server);
  const phone = await startPhone(server);
  await phone.signIn(owner);
  phone.link.requests.length = 0;
  return {server, owner, phone, ...prepared};
};
