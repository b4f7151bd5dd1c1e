import {MAX_PAGE_SIZE} from '@midmar/core';
import {everyPage, replacing} from './listing';
import {beginRead, type UserScope} from './userScope';

export const loadUser = async (scope: UserScope) => {
  const accept = beginRead(scope);
  accept({user: await scope.api.me.get()});
};

const listDevices = async (scope: UserScope) => {
  const accept = beginRead(scope);
  const devices = await scope.api.devices.list();
  accept({devices: replacing(scope.getState().records.devices, devices)});
  return devices;
};

/** With the devices, which say what each camel wears. */
export const loadCamels = async (scope: UserScope) => {
  const accept = beginRead(scope);
  const [camels] = await Promise.all([
    scope.api.camels.list({includeDeleted: true}),
    listDevices(scope),
  ]);
  accept({camels: replacing(scope.getState().records.camels, camels)});
};

/** With the camels, if one that wears a device was added on another phone. */
export const loadDevices = async (scope: UserScope) => {
  const devices = await listDevices(scope);
  const {camels} = scope.getState().records;
  if (devices.some(({camelId}) => camelId !== null && !camels[camelId])) {
    await loadCamels(scope);
  }
};

export const loadRecentNotes = async (scope: UserScope) => {
  const accept = beginRead(scope);
  const notes = await scope.api.notes.list({limit: MAX_PAGE_SIZE});
  const reachesBackTo = notes[MAX_PAGE_SIZE - 1]?.createdAt ?? '';
  accept({
    notes: replacing(
      scope.getState().records.notes,
      notes,
      note => note.createdAt > reachesBackTo,
    ),
  });
};

/** With the camel, whose ratings follow from them. */
export const loadCamelNotes = async (scope: UserScope, camelId: string) => {
  const accept = beginRead(scope);
  const [camel, notes] = await Promise.all([
    scope.api.camels.get(camelId),
    everyPage(page => scope.api.notes.list({...page, camelId})),
  ]);
  accept({
    camels: {put: [camel]},
    notes: replacing(
      scope.getState().records.notes,
      notes,
      note => note.camelId === camelId,
    ),
  });
};
