import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildPreview} from '@midmar/dev/preview';

export default async () => {
  const folder = await mkdtemp(join(tmpdir(), 'midmar-preview-'));
  process.env.E2E_PREVIEW_DIR = folder;
  await buildPreview(folder);
  return () => rm(folder, {recursive: true});
};
