import {existsSync} from 'node:fs';
import path from 'node:path';
import {captures, readText} from './tools.ts';

export const findMissing = (folder: string, paths: string[]) =>
  paths
    .filter(each => !existsSync(path.resolve(folder, each)))
    .map(each => `${each} does not exist, seen from ${folder}.`);

/** Every quoted path in a Gradle or Ruby script that leads out of its folder. */
export const findMissingInScript = (script: string) =>
  findMissing(
    path.dirname(script),
    captures(readText(script), /["'](\.\.\/[^"']+)["']/g),
  );
