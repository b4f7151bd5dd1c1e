export * from './commands';
export * from './history';
export * from './records';
export * from './store';
export * from './useCamelPhoto';
export * from './useRoundFeed';
