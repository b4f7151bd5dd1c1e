import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAndroid} from './android.ts';
import {buildBundle, compileBundle, findExcess, findLeaks} from './bundle.ts';
import {checkIos} from './ios.ts';
import {autolink, findUngenerated, findUnlinked} from './linking.ts';
import {describeSizes} from './sizes.ts';
import {APP} from './tools.ts';

const report = (check: string, problems: string[]) => {
  console.log(
    [`${problems.length > 0 ? 'FAIL' : 'ok'} ${check}`, ...problems].join(
      '\n  ',
    ),
  );
  if (problems.length > 0) {
    process.exitCode = 1;
  }
};

const folder = mkdtempSync(path.join(tmpdir(), 'midmar-phone-'));
try {
  const libraries = await autolink();
  report('android project', checkAndroid(path.join(APP, 'android'), libraries));
  report('ios project', checkIos(path.join(APP, 'ios')));
  for (const platform of ['android', 'ios']) {
    report(`${platform} autolinking`, findUnlinked(libraries, platform));
    report(
      `${platform} codegen`,
      await findUngenerated(libraries, platform, folder),
    );
    const bundle = await buildBundle(platform, folder);
    const sizes = describeSizes(bundle, await compileBundle(bundle));
    report(`${platform} bundle: ${sizes}`, [
      ...findLeaks(bundle),
      ...findExcess(bundle),
    ]);
  }
} finally {
  rmSync(folder, {recursive: true});
}
