const enginePluralRules = Intl.PluralRules;

// Hermes has none, so the app must bring its own before it makes its translators.
delete Intl.PluralRules;
const {translators} = jest.requireActual('../../locales');
const {createFormat, dayOf} = jest.requireActual('../../utils/format');

afterAll(() =>
  Object.defineProperty(Intl, 'PluralRules', {value: enginePluralRules}),
);

const english = createFormat('en', 'kmh');
const arabic = createFormat('ar', 'kmh');
const plain = text => text.replaceAll('\u00a0', ' ');
const january = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();
const NOW = january(9, 0, 5);

describe("without the engine's plural rules", () => {
  test.each([
    [1, '1 camel', 'مطية واحدة'],
    [2, '2 camels', 'مطيتان'],
    [3, '3 camels', '3 مطايا'],
    [11, '11 camels', '11 مطية'],
    [100, '100 camels', '100 مطية'],
    [103, '103 camels', '103 مطايا'],
  ])('%i camels take the right form', (count, en, ar) => {
    expect(Intl.PluralRules).not.toBe(enginePluralRules);
    expect(translators.en.t('common.camelCount', {count})).toBe(en);
    expect(translators.ar.t('common.camelCount', {count})).toBe(ar);
  });

  test('11 and 100 differ where Arabic spells them differently', () => {
    expect(translators.ar.t('units.days', {count: 11})).toBe('11 يومًا');
    expect(translators.ar.t('units.days', {count: 100})).toBe('100 يوم');
  });
});

test.each([
  ['speed', [10], '36.0 km/h', '36.0 كم/س'],
  ['metres', [3239.6], '3,240 m', '3,240 م'],
  ['roughDistance', [999.4], '999 m', '999 م'],
  ['roughDistance', [999.6], '1 km', '1 كم'],
  ['roundDistance', [1500], '1.5 km', '1.5 كم'],
  ['roundDistance', [1250], '1,250 m', '1,250 م'],
  ['stopwatch', [292.9], '04:52', '04:52'],
  ['stopwatch', [-1], '00:00', '00:00'],
  ['raceTime', [451.44], '7:31.4', '7:31.4'],
  ['raceTime', [119.96], '2:00.0', '2:00.0'],
  ['seconds', [47.94], '47.9 s', '47.9 ث'],
  ['span', [59_999], '59 s', '59 ث'],
  ['span', [3_600_000], '1 h', '1 س'],
  ['minutes', [125], '2 h 5 min', '2 س 5 د'],
  ['ago', [NOW - 12_000, NOW], '12 s ago', 'قبل 12 ث'],
  ['ago', [NOW + 5000, NOW], '0 s ago', 'قبل 0 ث'],
  ['date', ['2027-01-09'], '9 Jan 2027', '9 يناير 2027'],
  ['time', [january(9, 18, 7)], '18:07', '18:07'],
  ['day', [january(8, 23, 55), NOW], 'Yesterday', 'أمس'],
  ['day', ['2027-01-10', NOW], '10 Jan 2027', '10 يناير 2027'],
  ['daysSince', [january(9, 0, 1), NOW], 'Today', 'اليوم'],
  ['daysSince', [january(7, 23), NOW], '2 days ago', 'قبل يومين'],
  ['daysSince', [january(4, 6), NOW], '5 days ago', 'قبل 5 أيام'],
])('%s of %j reads %s', (kind, input, en, ar) => {
  expect(plain(english[kind](...input))).toBe(en);
  expect(plain(arabic[kind](...input))).toBe(ar);
});

test('an identity number keeps its groups in order, in the digits 0–9', () => {
  expect(arabic.code('٩٨٥ ١٢٠')).toBe('\u2068985 120\u2069');
});

test.each([
  ['female', 'laqaya', 'بكرة · لقايا'],
  ['male', 'thanaya', 'قعود · ثنايا'],
  ['male', 'zumool', 'ذكر · زمول'],
  ['female', null, 'أنثى'],
])('a %s of class %s is called as trainers call it', (sex, ageClass, words) => {
  expect(arabic.camelClass(sex, ageClass)).toBe(words);
});

test('speeds follow the chosen unit', () => {
  expect(plain(createFormat('en', 'ms').speed(10))).toBe('10.0 m/s');
});

test('a day is stored in the digits 0–9, on either side of midnight', () => {
  expect(dayOf(january(8, 23, 59))).toBe('2027-01-08');
  expect(dayOf(january(9, 0, 1))).toBe('2027-01-09');
});

test('facts leave out what is absent, and isolate the other script', () => {
  expect(english.facts('Female', null, false, 'صبحة')).toBe(
    'Female · \u2068صبحة\u2069',
  );
});

test('a split and a race time round a half the same way', () => {
  expect([plain(english.seconds(46.15)), english.raceTime(46.15)]).toEqual([
    '46.2 s',
    '0:46.2',
  ]);
});
