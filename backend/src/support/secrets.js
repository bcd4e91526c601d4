import { hash, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@kissmile/core';

export const digest = (text) => hash('sha256', text, 'base64url');

export function randomCode(alphabet) {
  return Array.from({ length: CODE_LENGTH }, () => alphabet[randomInt(alphabet.length)]).join('');
}
