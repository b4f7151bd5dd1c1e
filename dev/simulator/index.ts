export {type CamelOptions, type RunTruth, SimulatedCamel} from './camel.ts';
export {type Chance, chanceOf, type Seed} from './chance.ts';
export {type DeviceOptions, SimulatedDevice} from './device.ts';
export {reportedFixOf} from './link.ts';
export {placeOnOval, shifted, START_LINE} from './oval.ts';
export {type Locator, sampleFixes} from './receiver.ts';
export {
  parseRecording,
  readRecording,
  type RecordedFix,
  replayRecording,
} from './recording.ts';
export {simulateDay, simulateRun} from './scenarios.ts';
