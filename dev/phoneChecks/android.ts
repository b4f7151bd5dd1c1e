import {existsSync} from 'node:fs';
import path from 'node:path';
import type {Library} from './linking.ts';
import {findMissingInScript} from './paths.ts';
import {captures, readText} from './tools.ts';

const permissionsOf = (module: string) => {
  const manifest = path.join(module, 'src/main/AndroidManifest.xml');
  return existsSync(manifest)
    ? captures(readText(manifest), /<uses-permission\s+android:name="([^"]+)"/g)
    : [];
};

export const checkAndroid = (project: string, libraries: Library[]) => {
  const decided = permissionsOf(path.join(project, 'app'));
  return [
    ...['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap(script =>
      findMissingInScript(path.join(project, script)),
    ),
    ...libraries.flatMap(({name, root}) =>
      permissionsOf(path.join(root, 'android'))
        .filter(permission => !decided.includes(permission))
        .map(
          permission =>
            `${name} adds ${permission}: keep or remove it in the manifest.`,
        ),
    ),
  ];
};
