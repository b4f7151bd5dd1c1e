import {
  checkInput,
  deviceClaimSchema,
  hardwareTypeSchema,
  type HardwareType,
} from '@midmar/core';
import {Command, InvalidArgumentError, Option} from 'commander';
import * as z from 'zod';
import type {ProvisionedUnit} from '../devices/inventory.ts';
import {readSettings} from '../platform/settings.ts';
import type {Operator} from './operator.ts';
import {asPlainText} from './plain-text.ts';

const MAX_COUNT = 100_000;

interface Output {
  json?: true;
}

const parserOf =
  <T>(schema: z.ZodType<T>, rule: string) =>
  (typed: string): T => {
    const checked = checkInput(schema, typed);
    if (!checked.ok) {
      throw new InvalidArgumentError(rule);
    }
    return checked.value;
  };

const parseCount = parserOf(
  z.coerce.number().int().min(1).max(MAX_COUNT),
  `Give a whole number from 1 to ${MAX_COUNT}.`,
);
const parseSerial = parserOf(
  deviceClaimSchema.shape.serial.regex(/^[A-Z0-9]+$/),
  'A serial has 1 to 64 Latin letters and digits.',
);

const collectSerial = (typed: string, earlier = new Set<string>()) => {
  const serial = parseSerial(typed);
  if (earlier.has(serial)) {
    throw new InvalidArgumentError('It is given twice.');
  }
  return earlier.add(serial);
};

/** Loads the database layer only now, so that help and mistakes are answered at once. */
const operate = async <T>(work: (operator: Operator) => Promise<T>) => {
  const settings = readSettings(process.env);
  const {asOperator} = await import('./operator.ts');
  return asOperator(settings, work);
};

const print = ({json}: Output, value: unknown, lines: string[]) =>
  console.log(
    (json ? [JSON.stringify(value)] : lines).map(asPlainText).join('\n'),
  );

const unitLine = ({serial, type, secret}: ProvisionedUnit) =>
  `${serial}  ${type}  ${secret}`;

export const program = new Command('admin')
  .description('Operates the Midmar database at DATABASE_URL.')
  .showSuggestionAfterError(false);

const command = (name: string, description: string) =>
  program.command(name).description(description).option('--json', 'print JSON');

command(
  'provision',
  'add units to the inventory, and print their secrets this once',
)
  .addOption(
    new Option('--type <type>', 'the type of all of them')
      .choices(hardwareTypeSchema.options)
      .makeOptionMandatory(),
  )
  .option('--count <number>', 'how many serials to generate', parseCount, 1)
  .addOption(
    new Option(
      '--serial <serials...>',
      'use these serials: all of them or none',
    )
      .argParser(collectSerial)
      .conflicts('count'),
  )
  .action(
    async (
      options: Output & {
        type: HardwareType;
        count: number;
        serial?: Set<string>;
      },
    ) => {
      const {type, count, serial} = options;
      const units = await operate(operator =>
        operator.provision(
          serial ? {type, serials: [...serial]} : {type, count},
        ),
      );
      print(options, units, units.map(unitLine));
    },
  );

command('rotate-secret', 'give a unit a new secret, and end the old one')
  .argument('<serial>', 'the unit', parseSerial)
  .action(async (serial: string, options: Output) => {
    const unit = await operate(operator => operator.rotateSecret(serial));
    print(options, unit, [unitLine(unit)]);
  });

command(
  'release',
  'take a unit out of its owner’s account, so that it can be claimed again',
)
  .argument('<serial>', 'the unit', parseSerial)
  .action(async (serial: string, options: Output) => {
    const released = await operate(operator => operator.release(serial));
    print(options, {serial, released}, [
      released ? `Released ${serial}.` : `${serial} was not claimed.`,
    ]);
  });

command('support', 'list support messages, newest first')
  .option('--limit <number>', 'how many', parseCount, 50)
  .action(async (options: Output & {limit: number}) => {
    const messages = await operate(operator =>
      operator.supportMessages(options.limit),
    );
    const lines = messages.flatMap(({createdAt, email, appVersion, text}) => [
      `${createdAt.toISOString()}  ${email}  ${appVersion ?? ''}`.trimEnd(),
      // Indented, so that no message can pass for the heading of another.
      ...text.split('\n').map(line => `    ${line}`),
    ]);
    print(options, messages, lines.length > 0 ? lines : ['No messages.']);
  });
