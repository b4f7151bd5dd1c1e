import {raceProgressOf, type Note} from '@midmar/core';
import {createSelector} from '@reduxjs/toolkit';
import {group} from 'd3-array';
import type {Table} from '../../models/records';
import {createDraft} from '../slices/draft';
import type {RootState} from '../store/state';
import * as overlay from './overlay';
import {selectUnsentEdits} from './session';
import {createStableSelector} from './stable';

/** Rows mapped to undefined are dropped. With no change, it gives the same table. */
const mapTable = <Row extends {id: string}>(
  table: Table<Row>,
  map: (row: Row) => Row | undefined,
): Table<Row> => {
  const rows = createDraft(table);
  Object.values(table).forEach(row => rows.set(row.id, map(row)));
  return rows.table();
};

const ownerId = (state: RootState) => state.session.account?.user.id ?? '';
const heldNotes = (state: RootState) => state.records.notes;

const editedCamels = createSelector(
  [(state: RootState) => state.records.camels, selectUnsentEdits, ownerId],
  overlay.overlayCamels,
);
const editedDevices = createSelector(
  [(state: RootState) => state.records.devices, selectUnsentEdits],
  overlay.overlayDevices,
);
const editedNotes = createSelector(
  [heldNotes, selectUnsentEdits, ownerId],
  overlay.overlayNotes,
);
const editedRaces = createSelector(
  [(state: RootState) => state.records.races, selectUnsentEdits, ownerId],
  overlay.overlayRaces,
);
const editedRounds = createSelector(
  [(state: RootState) => state.records.rounds, selectUnsentEdits],
  overlay.overlayRounds,
);

/** A deleted camel wears nothing. */
export const selectDevicesById = createStableSelector(
  [editedDevices, editedCamels],
  (devices, camels) =>
    mapTable(devices, device =>
      device.camelId && camels[device.camelId]?.deleted
        ? {...device, camelId: null}
        : device,
    ),
);

/** Apart from the devices, so that a new battery level or position touches no camel. */
const deviceIdsByCamel = createStableSelector(
  [selectDevicesById],
  (devices): Table<string> =>
    Object.fromEntries(
      Object.values(devices).flatMap(({id, camelId}) =>
        camelId ? [[camelId, id]] : [],
      ),
    ),
);

const ratedCamels = createSelector(
  [editedCamels, heldNotes, editedNotes, selectUnsentEdits],
  (camels, held, edited, edits) => {
    const rated = new Set(
      edits.flatMap(edit => ('camelId' in edit ? edit.camelId : [])),
    );
    if (rated.size === 0) {
      return camels;
    }
    const byCamel = (notes: Table<Note>) =>
      group(Object.values(notes), note => note.camelId);
    const before = byCamel(held);
    const after = byCamel(edited);
    return mapTable(camels, camel =>
      rated.has(camel.id) && !camel.deleted
        ? overlay.rerated(camel, before.get(camel.id), after.get(camel.id))
        : camel,
    );
  },
);

/** Deleted camels too, so that history can show them as such. */
export const selectCamelsById = createStableSelector(
  [ratedCamels, deviceIdsByCamel],
  (camels, deviceIds) =>
    mapTable(camels, camel => {
      const deviceId = deviceIds[camel.id] ?? null;
      return deviceId === camel.deviceId ? camel : {...camel, deviceId};
    }),
);

export const selectNotesById = createStableSelector(
  [editedNotes, editedCamels],
  (notes, camels) =>
    mapTable(notes, note => (camels[note.camelId]?.deleted ? undefined : note)),
);

/** A deleted race takes its rounds along, and a deleted camel leaves the drafts. */
export const selectRoundsById = createStableSelector(
  [editedRounds, editedRaces, editedCamels],
  (rounds, races, camels) => {
    const isKept = (camelId: string) => !camels[camelId]?.deleted;
    return mapTable(rounds, round => {
      if (round.status !== 'draft') {
        return round;
      }
      if (!(round.raceId in races)) {
        return undefined;
      }
      return round.camelIds.every(isKept)
        ? round
        : {...round, camelIds: round.camelIds.filter(isKept)};
    });
  },
);

export const selectRacesById = createStableSelector(
  [editedRaces, selectRoundsById],
  (races, rounds) => {
    const byRace = group(Object.values(rounds), round => round.raceId);
    return mapTable(races, race => ({
      ...race,
      ...raceProgressOf(byRace.get(race.id)?.map(round => round.status) ?? []),
    }));
  },
);
