import {asPlainText} from './admin/plain-text.ts';
import {program} from './admin/program.ts';

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${asPlainText((error as Error).message)}`);
}
