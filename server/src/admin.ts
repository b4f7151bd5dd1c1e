import {asPlainText} from './admin/plain-text.ts';
import {program} from './admin/program.ts';

try {
  await program.parseAsync();
} catch (error) {
  const {message, code = 'unknown'} = error as NodeJS.ErrnoException;
  // A refused connection to a name with several addresses has a code and no message.
  program.error(`error: ${asPlainText(message || code)}`);
}
