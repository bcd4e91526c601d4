/** What each kind of typed text must satisfy, on the form and on the server alike. */
export const TEXT_RULES = {
  name: { max: 30, required: true },
  petName: { max: 30, required: false },
  title: { max: 200, required: true },
  label: { max: 200, required: false },
  sticker: { max: 30, required: false },
  cardBody: { max: 500, required: true },
  note: { max: 1000, required: false },
};

export const CODE_LENGTH = 6;

// With the u flag only unpaired surrogates match. PostgreSQL stores neither those nor NUL.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// Zero-width and direction marks, which come along when text is copied from a chat or a contact.
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATORS = /[\s.\-\u2010-\u2015\u2212]/g;

export const countCodePoints = (text) => [...text].length;

/** Returns 'required', 'tooLong', 'unreadable' or null. Lengths count code points. */
export function textProblem(typed, { max, required }) {
  const text = typed.trim();
  // Checked first, because NFKC takes quadratic time on a long run of combining marks.
  if (countCodePoints(text) > max) return 'tooLong';
  if (required && plainForm(text) === '') return 'required';
  return UNSTORABLE.test(text) ? 'unreadable' : null;
}

/** Folds full-width characters and drops invisible ones. For identifiers, never for prose. */
export function plainForm(typed) {
  return typed.normalize('NFKC').replace(INVISIBLE, '').trim();
}

/** Applies `plainForm`, then converts the digits and separators of Arabic and Persian keypads. */
export function normalizeDigits(typed) {
  return plainForm(typed)
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ');
}

/** Returns the ASCII `digits` as an integer from 1 to `max`, or null. */
export function parsePositiveInteger(digits, max) {
  const value = /^\d+$/.test(digits) ? Number(digits) : 0;
  return value >= 1 && value <= max ? value : null;
}

/** Reads a sign-in or invite code regardless of case, spaces, dashes and the digits' script. */
export function readCode(typed) {
  return normalizeDigits(typed).replace(SEPARATORS, '').toUpperCase();
}
