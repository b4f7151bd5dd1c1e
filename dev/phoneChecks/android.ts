import {existsSync} from 'node:fs';
import path from 'node:path';
import type {Library} from './linking.ts';
import {findMissingInScript} from './paths.ts';
import {captures, filesUnder, readText, ROOT} from './tools.ts';

const REACT_SOURCES = path.join(
  ROOT,
  'node_modules/react-native/ReactAndroid/src/main/java',
);

/** These exist only once Gradle has run. */
const GENERATED_CLASS =
  /\.(viewmanagers\.\w+|R|PackageList|ReactNativeApplicationEntryPoint)$/;

const manifestOf = (module: string) => {
  const manifest = path.join(module, 'src/main/AndroidManifest.xml');
  return existsSync(manifest) ? readText(manifest) : '';
};

const permissionsOf = (module: string) =>
  captures(manifestOf(module), /<uses-permission\s+android:name="([^"]+)"/g);

const findUndecidedPermissions = (app: string, libraries: Library[]) => {
  const decided = permissionsOf(app);
  return libraries.flatMap(({name, root}) =>
    permissionsOf(path.join(root, 'android'))
      .filter(permission => !decided.includes(permission))
      .map(
        permission =>
          `${name} adds ${permission}: keep or remove it in the manifest.`,
      ),
  );
};

/** Each release of React Native drops old classes, and Notifee is no longer kept up. */
const findGoneClasses = (modules: string[]) => {
  const exists = (name: string) =>
    ['.kt', '.java'].some(extension =>
      existsSync(path.join(REACT_SOURCES, ...name.split('.')) + extension),
    );
  return modules
    .flatMap(module => filesUnder(path.join(module, 'src'), /\.(java|kt)$/))
    .flatMap(file =>
      captures(
        readText(file),
        /^import (com\.facebook\.react\.[a-z0-9.]*[A-Z]\w*)/gm,
      )
        .filter(name => !GENERATED_CLASS.test(name) && !exists(name))
        .map(name => `${file} imports ${name}, which React Native lacks.`),
    );
};

const findMissingResources = (app: string) => {
  const files = filesUnder(path.join(app, 'src/main/res'), /\.(png|xml)$/);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => readText(file))
    .concat(manifestOf(app))
    .join('\n');
  const exists = (type = '', name = '') =>
    xml.includes(`<${type} name="${name}"`) ||
    files.some(file => RegExp(`/${type}(-[^/]+)?/${name}\\.`).test(file));
  return captures(xml, /[">]@(\w+\/\w+)/g)
    .filter(resource => !exists(...resource.split('/')))
    .map(resource => `@${resource} does not exist.`);
};

export const checkAndroid = (project: string, libraries: Library[]) => {
  const app = path.join(project, 'app');
  return [
    ...['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap(script =>
      findMissingInScript(path.join(project, script)),
    ),
    ...findMissingResources(app),
    ...findUndecidedPermissions(app, libraries),
    ...findGoneClasses([
      app,
      ...libraries.map(({root}) => path.join(root, 'android')),
    ]),
  ];
};
