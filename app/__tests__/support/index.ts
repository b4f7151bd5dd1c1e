export {createMemoryServer} from '../../../dev/memoryServer';
export * from './phone';
export * from './records';
export * from './services';
