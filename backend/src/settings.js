import { z } from 'zod';
import { SetupError } from './setup-error.js';

const httpUrl = z.url({ protocol: /^https?$/ });
const rateLimit = (standard) =>
  z.coerce.number().int().positive().default(standard).describe('a whole number above 0');

/** Each description completes the sentence "Set NAME to …". */
const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("your PostgreSQL database's address, such as postgres://user:password@host/kissmile"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe("your mail server's address, such as smtps://user:password@host:465"),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the sender of sign-in mail, such as "Kissmile <hello@example.com>"'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  SMS_GATEWAY_URL: httpUrl
    .includes('{to}')
    .includes('{text}')
    .optional()
    .describe("your SMS gateway's HTTP address, with {to} and {text} in it"),
  PUSH_RELAY_URL: httpUrl.optional().describe("your Gorush relay's HTTP address"),
  IOS_BUNDLE_ID: z.string().default('app.kissmile'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional()
    .describe('IP addresses or ranges, separated by commas'),
  CORS_ORIGIN: httpUrl.optional().describe('one web origin, such as https://example.com'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info')
    .describe('debug, info, warn, error or silent'),
  CODES_PER_ADDRESS_15_MINUTES: rateLimit(5),
  CODES_PER_ADDRESS_DAY: rateLimit(20),
  CODES_PER_IP_HOUR: rateLimit(100),
  WRONG_INVITES_PER_ACCOUNT_HOUR: rateLimit(10),
  WRONG_INVITES_PER_IP_HOUR: rateLimit(100),
  NUDGES_PER_PERSON_HOUR: rateLimit(30),
  PHOTOS_PER_PERSON_HOUR: rateLimit(120),
});

export function readSettings(env) {
  const given = Object.keys(settingsSchema.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const [name] = error.issues[0].path;
  throw new SetupError(`Set ${name} to ${settingsSchema.shape[name].description}.`);
}
