import * as z from 'zod';
import {failsAs} from './problems.ts';
import {foldCode, foldTyping} from './typing.ts';

const isPrintable = (text: string) =>
  !/\p{Cc}/u.test(text.replace(/[\n\t]/g, ''));
const printable = z.refine<string>(isPrintable, failsAs('control_character'));

/** Half an emoji, as a length limit leaves it, has no form in UTF-8. */
const LONE_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Text that shows nothing, such as a lone direction mark, counts as empty. */
const tidy = (text: string) =>
  foldTyping(text) === ''
    ? ''
    : text.replace(LONE_SURROGATE, '\ufffd').normalize().trim();

export const id = z.uuid().toLowerCase();
export const instant = z.iso.datetime({offset: true});
export const calendarDay = z
  .string()
  .overwrite(foldTyping)
  .check(z.iso.date({abort: true}))
  .refine(day => day >= '1900', failsAs('not_a_date'));

/** One line of text. Pasted line breaks and runs of spaces become one space. */
export const line = (maxLength: number) =>
  z
    .string()
    .overwrite(text => tidy(text).replace(/\s+/g, ' '))
    .max(maxLength)
    .check(printable);

export const paragraph = (maxLength: number) =>
  z
    .string()
    .overwrite(text => tidy(text).replace(/\r\n?/g, '\n'))
    .max(maxLength)
    .check(printable);

/** A line that may be left blank, which clears it. */
export const clearableLine = (maxLength: number) =>
  line(maxLength)
    .transform(text => text || null)
    .nullable();

export const code = z
  .string()
  .overwrite(foldCode)
  .min(1)
  .max(64)
  .check(printable);

export const email = z
  .string()
  .overwrite(typed => foldTyping(typed).toLowerCase())
  .min(1, {abort: true})
  .max(254, {abort: true})
  .check(z.email());

const WHOLE = /^-?(\d+|[1-9]\d{0,2}([,،٬' ]\d{3})+)$/;
const THOUSANDS_OR_DECIMAL = /^\d{1,3}[.٫]\d{3}$/;

/** So that a huge number is refused with the field's own limit, not the language's. */
const withinSafeRange = (value: number) =>
  Math.sign(value) * Math.min(Math.abs(value), Number.MAX_SAFE_INTEGER);

const readWholeNumber = (
  typed: number | string | null,
  context: z.RefinementCtx,
) => {
  if (typeof typed !== 'string') {
    return typeof typed === 'number' ? withinSafeRange(typed) : typed;
  }
  const text = foldTyping(typed);
  if (text === '') {
    return null;
  }
  if (WHOLE.test(text)) {
    return withinSafeRange(Number(text.replace(/[^\d-]/g, '')));
  }
  context.addIssue({
    code: 'custom',
    ...failsAs(
      THOUSANDS_OR_DECIMAL.test(text)
        ? 'ambiguous_number'
        : 'not_a_whole_number',
    ),
  });
  return null;
};

/** Lets a whole number also arrive as people type it: `٤٠٠٠`, `4,000`, ` 4000 `. Blank is null. */
export const asTyped = <T extends z.ZodType<number | null>>(schema: T) =>
  z.preprocess(readWholeNumber, schema);

export const wholeNumber = (min: number, max: number) =>
  asTyped(z.int().min(min).max(max));

export const distinctIds = (maxCount: number) =>
  z
    .array(id)
    .max(maxCount)
    .refine(ids => new Set(ids).size === ids.length, failsAs('repeated'));

/** Comma-separated ids in a query string. */
export const idList = (maxCount: number) =>
  z
    .string()
    .transform(list => list.split(','))
    .pipe(distinctIds(maxCount));

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]).default(false);

export const counter = wholeNumber(0, 2 ** 31 - 1);
