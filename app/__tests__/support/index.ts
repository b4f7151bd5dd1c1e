export {createMemoryServer} from '../../../dev/memoryServer';
export * from './faults';
export * from './phone';
export * from './records';
export * from './services';
