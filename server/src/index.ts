export {createServer} from './create-server.ts';
export {provisionUnits} from './devices/inventory.ts';
export {Clock} from './platform/clock.ts';
export {readSettings} from './platform/settings.ts';
