export * from './client.ts';
export * from './clock.ts';
export * from './database.ts';
export * from './devices.ts';
export * from './mail.ts';
export * from './racing.ts';
export * from './server.ts';
export * from './socket.ts';
