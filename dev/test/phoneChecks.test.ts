import {cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {DEMO_LOGIN} from '../demo/login.ts';
import {checkAndroid} from '../phoneChecks/android.ts';
import {findLeaks} from '../phoneChecks/bundle.ts';
import {checkIos} from '../phoneChecks/ios.ts';
import {APP, readText, ROOT} from '../phoneChecks/tools.ts';

const spoiled = (platform, file, from, to) => {
  const root = mkdtempSync(path.join(tmpdir(), 'midmar-project-'));
  onTestFinished(() => rmSync(root, {recursive: true}));
  for (const name of ['node_modules', 'core']) {
    symlinkSync(path.join(ROOT, name), path.join(root, name));
  }
  for (const name of [platform, 'package.json']) {
    cpSync(path.join(APP, name), path.join(root, 'app', name), {
      recursive: true,
      filter: source => !/\/(Pods|build|\.cxx|\.gradle)$/.test(source),
    });
  }
  const project = path.join(root, 'app', platform);
  writeFileSync(
    path.join(project, file),
    readText(project, file).replace(from, to),
  );
  return project;
};

test.each([
  ['settings.gradle', '../../', '../', 'gradle-plugin does not exist'],
  [
    'app/src/main/AndroidManifest.xml',
    '/ic_launcher',
    '/ic_gone',
    '@mipmap/ic_gone does not exist',
  ],
  ['app/src/main/res/values/colors.xml', 'gold', 'sand', '@color/gold'],
  [
    'app/src/main/java/app/midmar/MainApplication.kt',
    'react.ReactHost',
    'react.bridge.CatalystInstanceImpl',
    'CatalystInstanceImpl, which React Native lacks',
  ],
])('a fault in %s is found (%s)', (file, from, to, problem) => {
  expect(checkAndroid(spoiled('android', file, from, to), [])).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('a permission that a library slips in is found', () => {
  const project = spoiled(
    'android',
    'app/src/main/AndroidManifest.xml',
    /.*READ_EXTERNAL.*/,
    '',
  );
  const name = 'react-native-blob-util';
  const root = path.join(ROOT, 'node_modules', name);
  expect(checkAndroid(project, [{name, root}])).toEqual([
    expect.stringContaining('READ_EXTERNAL_STORAGE'),
  ]);
});

test.each([
  ['Podfile', 'setup.rb', 'gone.rb', 'gone.rb does not exist'],
  ['Podfile', "'Camera'", "'Microphone'", 'lacks NSMicrophoneUsageDescription'],
  ['Podfile', /.*TARGET'\] =.*/, '', 'Xcode 27'],
  [
    'Midmar.xcodeproj/project.pbxproj',
    '/700Bold/',
    '/Bold/',
    'Bold.ttf does not exist',
  ],
  [
    'Midmar.xcodeproj/project.pbxproj',
    /MARKETING_VERSION = .*/,
    'MARKETING_VERSION = 0.0.1;',
    'is 0.0.1',
  ],
  [
    'Midmar/Info.plist',
    '700Bold',
    '100Thin',
    "not among the project's resources",
  ],
  [
    'Midmar/ar.lproj/InfoPlist.strings',
    /.*NSCamera.*/,
    '',
    'lacks NSCameraUsageDescription',
  ],
])('a fault in %s is found (%s)', (file, from, to, problem) => {
  expect(checkIos(spoiled('ios', file, from, to))).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('dev code and the test login are found in a bundle', () => {
  const sources = [
    'app/App.tsx',
    'node_modules/x/dev/a.js',
    'dev/demo/login.ts',
  ].map(file => path.join(ROOT, file));
  expect(
    findLeaks({
      code: `a="${DEMO_LOGIN.password}"`,
      sourceMap: JSON.stringify({sources: ['__prelude__', ...sources]}),
    }),
  ).toEqual([
    'The bundle holds dev/demo/login.ts.',
    "The bundle holds the test login's password.",
  ]);
});
