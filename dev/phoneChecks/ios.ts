import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import plist from 'plist';
import {findMissing, findMissingInScript} from './paths.ts';
import {captures, readText} from './tools.ts';

interface ProjectObject {
  isa: string;
  path?: string;
  fileRef?: string;
  sourceTree?: string;
  buildSettings?: {MARKETING_VERSION?: string};
}

type ProjectObjects = Record<string, ProjectObject>;

const WRITTEN_BY_COCOAPODS = 'Target Support Files/';

const filesOf = (objects: ProjectObjects) =>
  Object.values(objects)
    .filter(
      each => each.isa === 'PBXFileReference' && each.sourceTree === '<group>',
    )
    .flatMap(each => each.path ?? [])
    .filter(file => !file.startsWith(WRITTEN_BY_COCOAPODS));

const findUncopiedFonts = (objects: ProjectObjects, fonts: string[]) => {
  const copied = Object.values(objects).map(({fileRef = ''}) =>
    path.basename(objects[fileRef]?.path ?? ''),
  );
  return fonts
    .filter(font => !copied.includes(font))
    .map(font => `${font} is not among the project's resources.`);
};

const findOtherVersions = (objects: ProjectObjects, project: string) => {
  const {version} = JSON.parse(readText(project, '../package.json')) as {
    version: string;
  };
  return Object.values(objects)
    .flatMap(each => each.buildSettings?.MARKETING_VERSION ?? [])
    .filter(each => each !== version)
    .map(each => `MARKETING_VERSION is ${each}, but the app is ${version}.`);
};

const findUntranslated = (project: string, keys: string[]) =>
  ['ar', 'en'].flatMap(language => {
    const file = `Midmar/${language}.lproj/InfoPlist.strings`;
    const strings = readText(project, file);
    return keys
      .filter(
        key =>
          key.endsWith('UsageDescription') && !strings.includes(`"${key}"`),
      )
      .map(key => `${file} lacks ${key}.`);
  });

/** iOS ends an app that asks for a permission without a text. Notifications need none. */
const findUnexplainedPermissions = (podfile: string, keys: string[]) =>
  captures(podfile, /setup_permissions\(([^)]*)/g)
    .flatMap(list => captures(list, /'(\w+)'/g))
    .filter(name => name !== 'Notifications')
    .map(name => `NS${name}UsageDescription`)
    .filter(key => !keys.includes(key))
    .map(key => `Info.plist lacks ${key}.`);

/** React Native's template lacks this, so an upgrade can lose it. */
const findUnraisedPods = (podfile: string) =>
  podfile.includes("['IPHONEOS_DEPLOYMENT_TARGET'] =")
    ? []
    : [
        "Xcode 27 needs the Podfile to raise the resource bundles' iOS version.",
      ];

export const checkIos = (project: string) => {
  const objects = parse(readText(project, 'Midmar.xcodeproj/project.pbxproj'))
    .objects as ProjectObjects;
  const info = plist.parse(readText(project, 'Midmar/Info.plist')) as {
    UIAppFonts: string[];
  };
  plist.parse(readText(project, 'Midmar/PrivacyInfo.xcprivacy'));
  const podfile = readText(project, 'Podfile');
  return [
    ...findMissingInScript(path.join(project, 'Podfile')),
    ...findMissing(project, filesOf(objects)),
    ...findUncopiedFonts(objects, info.UIAppFonts),
    ...findOtherVersions(objects, project),
    ...findUntranslated(project, Object.keys(info)),
    ...findUnexplainedPermissions(podfile, Object.keys(info)),
    ...findUnraisedPods(podfile),
  ];
};
