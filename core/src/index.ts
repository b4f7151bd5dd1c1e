export * from './contract/account.ts';
export * from './contract/api.ts';
export * from './contract/camels.ts';
export * from './contract/commands.ts';
export * from './contract/deviceLink.ts';
export * from './contract/devices.ts';
export * from './contract/errors.ts';
export * from './contract/feed.ts';
export * from './contract/form.ts';
export * from './contract/headers.ts';
export * from './contract/notes.ts';
export * from './contract/packedFeed.ts';
export * from './contract/paging.ts';
export * from './contract/push.ts';
export * from './contract/races.ts';
export * from './contract/results.ts';
export * from './contract/rounds.ts';
export * from './contract/socket.ts';
export * from './contract/training.ts';
export * from './input/problems.ts';
export * from './input/typing.ts';
export {
  id as idSchema,
  instant as instantSchema,
  wholeNumber,
} from './input/fields.ts';
export * from './measuring/index.ts';
export * from './rules/ageClass.ts';
export * from './rules/devices.ts';
export * from './rules/edits.ts';
export * from './rules/fittings.ts';
export * from './rules/races.ts';
export * from './rules/speedUnits.ts';
