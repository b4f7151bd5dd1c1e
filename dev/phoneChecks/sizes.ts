import {eachMapping, TraceMap} from '@jridgewell/trace-mapping';
import type {Bundle} from './bundle.ts';

const PACKAGES_SHOWN = 12;

const packageOf = (source: string) =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? 'app and core';

const kilobytes = (bytes: number) => `${Math.round(bytes / 1000)} kB`;

/** Minified, each module is one line of the bundle. */
const bytesByPackage = ({code, sourceMap}: Bundle) => {
  const sourceByLine = new Map<number, string>();
  eachMapping(new TraceMap(sourceMap), ({generatedLine, source}) => {
    if (source) {
      sourceByLine.set(generatedLine, source);
    }
  });
  const totals = new Map<string, number>();
  code.split('\n').forEach((line, index) => {
    const source = sourceByLine.get(index + 1);
    const name = source ? packageOf(source) : 'JSON';
    totals.set(name, (totals.get(name) ?? 0) + Buffer.byteLength(line));
  });
  return [...totals].sort(([, a], [, b]) => b - a);
};

export const describeSizes = (bundle: Bundle, bytecodeBytes: number) =>
  [
    `${kilobytes(bundle.bytes)} minified, ${kilobytes(bytecodeBytes)} as bytecode`,
    ...bytesByPackage(bundle)
      .slice(0, PACKAGES_SHOWN)
      .map(([name, bytes]) => `${kilobytes(bytes).padStart(10)}  ${name}`),
  ].join('\n');
