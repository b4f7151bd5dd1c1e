import {resolve} from 'node:path';
import {
  type DeviceSettings,
  deviceSettingsSchema,
  type HardwareType,
  hardwareTypeSchema,
  roundDistance,
  wholeNumber,
} from '@midmar/core';
import {InvalidArgumentError, Option, program} from 'commander';
import {SimulatedCamel} from './camel.ts';
import {SimulatedDevice} from './device.ts';
import {reasonOf} from './link.ts';
import {readRecording, type Replay, replayRecording} from './recording.ts';

interface Options {
  url: string;
  secret: string[];
  type: HardwareType;
  interval?: DeviceSettings['reportIntervalS'];
  distance?: number;
  track?: string;
  wait: number;
  dropout?: number;
  seed: string;
}

const readAs =
  <T>(schema: {safeParse: (text: string) => {data?: T}}, expected: string) =>
  (text: string) => {
    const {data} = schema.safeParse(text);
    if (data === undefined) {
      throw new InvalidArgumentError(`Give ${expected}.`);
    }
    return data;
  };

const readUrl = (text: string) => {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Give an http:// or https:// address.');
  }
  return text;
};

const readSeconds = readAs(wholeNumber(0, 3600), 'seconds from 0 to 3600');

const options = program
  .name('npm run simulate --')
  .description('Plays trackers or robot jockeys against a Midmar server.')
  .requiredOption('--url <address>', 'the server', readUrl)
  .requiredOption('--secret <secret...>', 'one device for each secret')
  .addOption(
    new Option('--type <type>', 'the type of device')
      .choices(hardwareTypeSchema.options)
      .default('trackerB'),
  )
  .option(
    '--interval <seconds>',
    'time between reports (default: 2)',
    readAs(deviceSettingsSchema.shape.reportIntervalS, '1, 2, 5 or 10'),
  )
  .option(
    '--distance <metres>',
    'run this far, then exit',
    readAs(roundDistance, 'metres from 100 to 20000'),
  )
  .addOption(
    new Option(
      '--track <file>',
      'replay a CSV with the columns t, lat and lng, then exit',
    ).conflicts('distance'),
  )
  .option('--wait <seconds>', 'stand this long first', readSeconds, 10)
  .option(
    '--dropout <seconds>',
    'lose coverage this long, halfway',
    readSeconds,
  )
  .option('--seed <seed>', 'picks the paces and the GPS noise', '1')
  .addHelpText(
    'after',
    '\nWithout --distance or --track the camels stand until Ctrl-C.',
  )
  .parse()
  .opts<Options>();

const fail = (error: unknown) => program.error(`error: ${reasonOf(error)}`);

const recording =
  options.track === undefined
    ? undefined
    : await readRecording(
        resolve(process.env.INIT_CWD ?? '', options.track),
      ).catch(fail);
const breaksAt = Date.now() + options.wait * 1000;

const motionOf = (lane: number): Replay => {
  if (recording) {
    return replayRecording(recording, breaksAt);
  }
  const camel = new SimulatedCamel({seed: `${options.seed}/${lane}`, lane});
  const endsAt = options.distance
    ? camel.run(breaksAt, options.distance).haltedAt
    : Infinity;
  return {locate: camel.locate, endsAt};
};

const planDropout = (device: SimulatedDevice, endsAt: number, forS: number) => {
  const halfway = Number.isFinite(endsAt) ? (breaksAt + endsAt) / 2 : breaksAt;
  setTimeout(() => {
    device.loseCoverage();
    setTimeout(() => device.regainCoverage(), forS * 1000);
  }, halfway - Date.now());
};

options.secret.forEach((secret, lane) => {
  const {url, type, interval, dropout} = options;
  const {locate, endsAt} = motionOf(lane);
  const say = (text: string) => console.log(`Device ${lane + 1}: ${text}`);
  const settings = interval && {reportIntervalS: interval};
  const device = new SimulatedDevice({url, secret, type, locate, settings});
  device
    .on('reported', ({fixes}, {rejected}) => {
      const reasons = [...new Set(rejected.map(({reason}) => reason))].join();
      if (fixes.length > 0) {
        say(
          `${fixes.length} sent${reasons && `, ${rejected.length} rejected (${reasons})`}`,
        );
      }
    })
    .on('obeyed', ({kind, payload}) =>
      say(`${kind} ${JSON.stringify(payload)}`),
    )
    .on('retrying', (error, delayMs) =>
      say(`${reasonOf(error)}; trying again in ${delayMs / 1000} s`),
    )
    .on('refused', error => fail(`device ${lane + 1}: ${reasonOf(error)}`));
  const stopWhenDone = () => {
    if (Date.now() >= endsAt && device.firmware.unsent === 0) {
      void device.stop();
    }
  };
  device.on('queued', stopWhenDone).on('reported', stopWhenDone).start();
  if (dropout) {
    planDropout(device, endsAt, dropout);
  }
});
