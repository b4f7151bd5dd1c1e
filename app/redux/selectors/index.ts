// Every record selector shows unsent edits, and keeps the identity of whatever has not changed.
export {
  selectCamel,
  selectCamels,
  selectDevice,
  selectDevices,
  selectLiveRound,
  selectNote,
  selectNotesOfCamel,
  selectRace,
  selectRaces,
  selectRound,
  selectRoundsOfRace,
  selectStatsOfRound,
} from './records';
export * from './session';
export {
  selectCamelsById,
  selectDevicesById,
  selectRacesById,
  selectRoundsById,
} from './tables';
