export {SettableClock} from './clock.ts';
