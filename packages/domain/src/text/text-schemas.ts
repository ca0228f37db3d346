import * as v from 'valibot';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 40;

// With the `u` flag, the surrogate range matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** A code point is one or two UTF-16 units, so most texts are decided without counting. */
function isWithinLength(text: string, maxLength: number): boolean {
  return (
    text.length <= maxLength ||
    (text.length <= 2 * maxLength && Array.from(text).length <= maxLength)
  );
}

/** Cleans and trims user text. `maxLength` counts code points, so an emoji counts once. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => cleanText(text).trim()),
    v.check((text) => isWithinLength(text, maxLength), `Use ${maxLength} characters or fewer`),
  );
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const nameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a name'));

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
  v.regex(/@.+\./, INVALID_EMAIL_MESSAGE),
);
