import { domainToASCII } from 'node:url';
import { plainForm } from '@kissmile/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { Refusal } from '../../support/refusal.js';

const emailSchema = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./).max(254);

/** One person is one `authId`, however they typed their address or number. */
export function readAddress({ email, phone, region }) {
  return email === undefined
    ? { channel: 'phone', authId: readPhone(phone, region) }
    : { channel: 'email', authId: readEmail(email) };
}

function readEmail(typed) {
  const email = plainForm(typed)
    .toLowerCase()
    .replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain));
  if (!emailSchema.safeParse(email).success) throw new Refusal(400, 'bad_email');
  return email;
}

function readPhone(typed, region) {
  const text = plainForm(typed);
  const options = { defaultCountry: region ?? undefined, extract: false };
  // People keep writing 00 for + in regions that dial abroad with another prefix.
  const number = [text, text.replace(/^00/, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, options))
    .find((parsed) => parsed?.isValid());
  if (!number) throw new Refusal(400, 'bad_phone');
  return number.number;
}
