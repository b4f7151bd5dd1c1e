import {buildServer} from './support/process.ts';

/** Vite runs one build of a project at a time, so the test files that need one share it. */
export default async project => {
  const {entry, remove} = await buildServer();
  project.provide('serverEntry', entry);
  return remove;
};
