import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');

export const readText = (...parts: string[]) =>
  readFileSync(path.join(...parts), 'utf8');

export const filesUnder = (folder: string, pattern: RegExp) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));

export const run = async (program: string, args: string[]) => {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: APP,
    maxBuffer: Infinity,
  });
  return stdout;
};

export const reactNative = (
  command: string,
  options: Record<string, string> = {},
) =>
  run(process.execPath, [
    path.join(ROOT, 'node_modules/react-native/cli.js'),
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
