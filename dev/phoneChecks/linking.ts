import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {APP, reactNative, readText, ROOT} from './tools.ts';

export interface Library {
  name: string;
  root: string;
  platforms: Record<string, object | null>;
}

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string; includesGeneratedCode?: boolean};
}

const manifestOf = (folder: string) =>
  JSON.parse(readText(folder, 'package.json')) as Manifest;

export const autolink = async () => {
  const config = JSON.parse(await reactNative('config')) as {
    dependencies: Record<string, Library>;
  };
  return Object.values(config.dependencies);
};

export const findUnlinked = (libraries: Library[], platform: string) =>
  Object.keys(manifestOf(APP).dependencies)
    .filter(name =>
      existsSync(path.join(ROOT, 'node_modules', name, 'android')),
    )
    .filter(
      name =>
        !libraries.some(each => each.name === name && each.platforms[platform]),
    )
    .map(name => `${name} is not linked.`);

/** Codegen logs some failures and still succeeds, so its output is what counts. */
export const findUngenerated = async (
  libraries: Library[],
  platform: string,
  folder: string,
) => {
  const outputPath = path.join(folder, `codegen-${platform}`);
  await reactNative('codegen', {platform, outputPath});
  const written = readdirSync(outputPath, {recursive: true}).join('\n');
  return libraries
    .flatMap(({root}) => manifestOf(root).codegenConfig ?? [])
    .filter(spec => !spec.includesGeneratedCode && !written.includes(spec.name))
    .map(spec => `Codegen wrote nothing for ${spec.name}.`);
};
