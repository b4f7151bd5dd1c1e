import {describe, expect, test} from 'vitest';
import {
  camelChangesSchema,
  checkInput,
  credentialsSchema,
  deviceChangesSchema,
  deviceClaimSchema,
  foldForSearch,
  newRaceSchema,
  newSupportMessageSchema,
  roundChangesSchema,
} from '../src/index.ts';

/** The value that a field is read as, or its problem. */
const reading =
  (schema, field, rest = {}) =>
  typed => {
    const checked = checkInput(schema, {...rest, [field]: typed});
    return checked.ok ? checked.value[field] : checked.fields;
  };

describe('a distance', () => {
  const read = reading(roundChangesSchema, 'distanceM');

  test.each([
    4000,
    '٤٠٠٠',
    '۴۰۰۰',
    '4,000',
    ' 4000 ',
    '٤٬٠٠٠',
    '4\u202f000',
    '\u200f4000',
    '４０００',
  ])('%j is 4000', typed => expect(read(typed)).toBe(4000));

  test.each([
    ['', {problem: 'required'}],
    ['4.000', {problem: 'ambiguous_number'}],
    ['4,5', {problem: 'not_a_whole_number'}],
    [400.5, {problem: 'not_a_whole_number'}],
    ['4 km', {problem: 'not_a_whole_number'}],
    ['99', {problem: 'too_small', limit: 100}],
    ['20,001', {problem: 'too_big', limit: 20_000}],
    ['9'.repeat(20), {problem: 'too_big', limit: 20_000}],
  ])('%j is refused with its cause', (typed, problem) => {
    expect(read(typed)).toEqual([{field: 'distanceM', ...problem}]);
  });
});

describe('an e-mail', () => {
  const read = reading(credentialsSchema, 'email', {password: 'secret'});

  test.each([
    ' Salem@Example.com ',
    '\u202asalem@example.com\u202c',
    'salem＠example.com\n',
  ])('%j is the one account', typed =>
    expect(read(typed)).toBe('salem@example.com'),
  );

  test.each([
    [' ', 'required'],
    ['salem', 'not_an_email'],
    ['salem@example.com\nBcc: other@example.com', 'not_an_email'],
  ])('%j is refused as %s', (typed, problem) => {
    expect(read(typed)).toEqual([{field: 'email', problem}]);
  });
});

describe('a serial', () => {
  const read = reading(deviceClaimSchema, 'serial');

  test.each(['tb-12ab-34', ' TB 12AB 34 ', 'TB-١٢AB-۳۴', 'TB–12ab_34\u200e'])(
    '%j is the same device',
    typed => expect(read(typed)).toBe('TB12AB34'),
  );

  test('of dashes alone is missing', () => {
    expect(read(' -- ')).toEqual([{field: 'serial', problem: 'required'}]);
  });
});

describe('search', () => {
  const finds = (typed, name) =>
    foldForSearch(name).includes(foldForSearch(typed));

  test.each([
    ['صبحه', 'صبحة'],
    ['اصايل', 'أصايل'],
    ['SAB', 'Sabha'],
    ['شاهين', 'شَاهِيـن'],
    ['هدي', 'هدى'],
    ['کحیلة', 'كحيلة'],
    ['al shaheen', 'Al-Shāheen'],
    ['١٢', 'Sabha 12'],
  ])('%s finds %s', (typed, name) => expect(finds(typed, name)).toBe(true));

  test('does not confuse different letters', () => {
    expect(finds('سبحة', 'صبحة')).toBe(false);
  });
});

describe('text', () => {
  const readName = reading(camelChangesSchema, 'name');

  test.each(['=1+1', '<b>x</b>', "'; --", 'صبحة ٢'])(
    '%s stays as typed',
    name => {
      expect(readName(name)).toBe(name);
    },
  );

  test('pasted into one line loses its breaks and padding', () => {
    expect(readName('  Bint\r\n  Sabha ')).toBe('Bint Sabha');
  });

  test.each([
    [' \u200f ', {problem: 'required'}],
    ['Sab\0ha', {problem: 'control_character'}],
    ['x'.repeat(41), {problem: 'too_long', limit: 40}],
  ])('%j is refused as a name', (typed, problem) => {
    expect(readName(typed)).toEqual([{field: 'name', ...problem}]);
  });

  test('left blank clears an optional field', () => {
    expect(camelChangesSchema.parse({breed: ' ', birthYear: ''})).toEqual({
      breed: null,
      birthYear: null,
    });
  });

  test('keeps the line breaks of a paragraph', () => {
    expect(reading(newSupportMessageSchema, 'text')('a\r\nb\n')).toBe('a\nb');
  });
});

describe('a race date', () => {
  const read = reading(newRaceSchema, 'date', {name: 'Cup', track: 'Oval'});

  test.each(['2027-01-07', '٢٠٢٧-٠١-٠٧', ' 2027-01-07 '])(
    '%j is the same day',
    typed => {
      expect(read(typed)).toBe('2027-01-07');
    },
  );

  test.each(['2027-02-30', '07/01/2027', '0001-01-01'])(
    '%j is refused',
    typed => {
      expect(read(typed)).toEqual([{field: 'date', problem: 'not_a_date'}]);
    },
  );
});

test('a nested problem names its whole path', () => {
  expect(reading(deviceChangesSchema, 'settings')({whipLevel: 6})).toEqual([
    {field: 'settings.whipLevel', problem: 'too_big', limit: 5},
  ]);
});

test('a camel cannot be in a round twice, whatever the case of its id', () => {
  const id = '0b9f6c1e-7a52-4c3d-9e18-5f2a6b7c8d9e';
  expect(
    reading(roundChangesSchema, 'camelIds')([id, id.toUpperCase()]),
  ).toEqual([{field: 'camelIds', problem: 'repeated'}]);
});
