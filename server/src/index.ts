export {createServer} from './create-server.ts';
export {provisionUnits, rotateSecret} from './devices/inventory.ts';
export {Clock} from './platform/clock.ts';
export {readSettings} from './platform/settings.ts';
