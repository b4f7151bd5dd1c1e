import type {Problem} from '@midmar/core';

export default {
  required: '{{label}} is required',
  invalid: 'This value is not allowed',
  too_short: 'Use at least {{limit}} characters',
  too_long: 'Use at most {{limit}} characters',
  too_small: 'Enter {{limit}} or more',
  too_big: 'Enter {{limit}} or less',
  too_few: 'Choose at least {{limit}}',
  too_many: 'Choose at most {{limit}}',
  not_an_email: 'Enter an address such as name@example.com',
  not_a_date: 'This is not a date',
  not_a_whole_number: 'Enter a whole number',
  ambiguous_number:
    'The dot could mean thousands or a fraction. Enter digits only.',
  control_character: 'This holds a hidden character. Type it again.',
  repeated: 'The same one is chosen twice',
} satisfies Record<Problem, string>;
