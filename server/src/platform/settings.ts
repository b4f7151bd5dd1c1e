import * as z from 'zod';

/** A bare / ? or # in a password would make its first part the host, which errors quote. */
const encodedPassword = z.refine<string>(
  url => !/\/\/.*[/?#].*@/.test(url),
  'must have its password percent-encoded',
);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required, such as postgres://user:password@host:5432/midmar')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .check(encodedPassword),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(10),
    HOST: z
      .union(
        [z.ipv4(), z.ipv6(), z.hostname()],
        'must be an address or a host name',
      )
      .default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'must list addresses or CIDR ranges',
          ),
        ),
      )
      .default(['127.0.0.1', '::1']),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://'})
      .check(encodedPassword)
      .optional(),
    MAIL_FROM: z.email().optional(),
    SUPPORT_EMAIL: z.email().optional(),
  })
  .superRefine((settings, context) => {
    for (const name of ['MAIL_FROM', 'SUPPORT_EMAIL'] as const) {
      if (settings.SMTP_URL && !settings[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is required with SMTP_URL',
        });
      }
    }
  });

export type Settings = z.infer<typeof environmentSchema>;
export const SETTINGS = Symbol('Settings');

/** Throws an error that names each missing or wrong setting. An empty one counts as absent. */
export const readSettings = (environment: NodeJS.ProcessEnv): Settings => {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${String(issue.path[0])}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
};

/** For a setting that is well formed, and fails once it is used. */
export const unusableSetting = (name: string, cause: unknown): Error => {
  const {message, code = 'unknown'} = cause as NodeJS.ErrnoException;
  // A refused connection to a name with several addresses has a code and no message.
  return new Error(`${name}: cannot be used (${message || code})`, {cause});
};
