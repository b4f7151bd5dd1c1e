import {statSync} from 'node:fs';
import path from 'node:path';
import {DEMO_LOGIN} from '../demo/login.ts';
import {reactNative, readText, ROOT, run} from './tools.ts';

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const NOT_SHIPPED = /^(dev|server|e2e|bench|app\/__tests__)\//;

export const BUNDLE_LIMIT_BYTES = 3_500_000;

export interface Bundle {
  file: string;
  bytes: number;
  code: string;
  sourceMap: string;
}

export const buildBundle = async (
  platform: string,
  folder: string,
): Promise<Bundle> => {
  const output = path.join(folder, `${platform}.js`);
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
  });
  return {
    file: output,
    bytes: statSync(output).size,
    code: readText(output),
    sourceMap: readText(`${output}.map`),
  };
};

/** Gives the size of the bytecode. */
export const compileBundle = async ({file}: Bundle) => {
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
  return statSync(`${file}.hbc`).size;
};

export const findExcess = ({bytes}: Bundle) =>
  bytes > BUNDLE_LIMIT_BYTES
    ? [`The bundle is ${bytes - BUNDLE_LIMIT_BYTES} bytes over its limit.`]
    : [];

export const findLeaks = ({code, sourceMap}: Bundle) => [
  ...(JSON.parse(sourceMap) as {sources: string[]}).sources
    .map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(source => NOT_SHIPPED.test(source))
    .map(source => `The bundle holds ${source}.`),
  ...Object.entries(DEMO_LOGIN)
    .filter(([, value]) => code.includes(value))
    .map(([name]) => `The bundle holds the test login's ${name}.`),
];
