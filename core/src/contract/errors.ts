import * as z from 'zod';
import {fieldProblemSchema} from '../input/problems.ts';

/** Every refusal: its HTTP status and its English message. The app translates the key. */
export const REFUSALS = {
  invalid_input: [400, 'Invalid input'],
  wrong_reset_code: [400, 'The code is wrong or has expired'],
  not_an_image: [400, 'The photo is not a JPEG, PNG or WebP image'],
  too_many_pixels: [400, 'The photo has too many pixels'],
  not_for_this_device: [400, 'This type of device does not take that'],
  unauthorized: [401, 'The token is missing or not valid here'],
  wrong_credentials: [401, 'Wrong e-mail or password'],
  wrong_password: [403, 'Wrong password'],
  not_found: [404, 'Not found'],
  device_not_found: [404, 'Device not found'],
  email_taken: [409, 'An account with this e-mail already exists'],
  device_taken: [409, 'Device registered to another account'],
  device_in_live_round: [409, 'The device is in a live round'],
  camel_in_live_round: [409, 'The camel is in a live round'],
  camels_without_device: [409, 'These camels have no device'],
  round_has_no_camels: [409, 'The round has no camels'],
  another_round_live: [409, 'Another round is live'],
  round_not_draft: [409, 'The round has already started'],
  round_not_live: [409, 'The round has not started'],
  round_not_finished: [409, 'The round has not finished'],
  race_has_results: [
    409,
    'A race with a live or finished round cannot be deleted',
  ],
  run_already_saved: [409, 'A round already holds this run'],
  trigger_too_soon: [409, 'The whip interval has not passed'],
  too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'The content type is not supported'],
  too_many_requests: [429, 'Too many requests'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot take this now'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof REFUSALS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as ErrorCode[]),
  message: z.string(),
  fields: z.array(fieldProblemSchema).optional(),
  /** With `camels_without_device`. */
  camels: z.array(z.object({id: z.string(), name: z.string()})).optional(),
  /** With `another_round_live`. */
  roundId: z.string().optional(),
  /** Also sent as the Retry-After header. */
  retryAfterS: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

const causesOf = ({fields = [], camels = []}: ErrorDetails) => [
  ...fields.map(
    ({field, problem, limit}) =>
      `${field || 'body'} (${problem.replaceAll('_', ' ')}${limit === undefined ? '' : `, limit ${limit}`})`,
  ),
  ...camels.map(camel => camel.name),
];

/** Thrown wherever a rule says no. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    const [status, summary] = REFUSALS[code];
    const causes = causesOf(details).join(', ');
    super(causes ? `${summary}: ${causes}` : summary);
    this.status = status;
    this.body = {code, message: this.message, ...details};
  }
}
