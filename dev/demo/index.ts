export {SettableClock} from './clock.ts';
export {DEMO_LOGIN} from './login.ts';
export {startRaceDay} from './raceDay.ts';
export {seedDemoStable} from './seed.ts';
