// Rules for single inputs. Each message is a whole sentence, for a form to show beside its field.
import * as v from 'valibot';

import { roundDegrees } from './cell';
import {
  CODE_DIGITS,
  EMAIL_MAX,
  HAZARD_DESCRIPTION_MAX,
  HAZARD_DESCRIPTION_MIN,
  LAUNCH_NAME_MAX,
  LAUNCH_NAME_MIN,
  LAUNCH_NOTES_MAX,
} from './limits';

// Control characters other than tab and line feed, a byte-order mark, and halves of a split emoji.
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ufeff\ud800-\udfff]/gu;

// Characters that take no room, such as a zero-width space, and the blank braille cell.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
// After a character these shape it: they join letters and emoji, or choose a variant or a flag.
const SHAPING = /[\u200c\u200d\p{Variation_Selector}\u{e0020}-\u{e007f}]/u;

function tidyWord(word: string): string {
  if (word.replace(INVISIBLE, '') === '') return '';
  return word.replace(INVISIBLE, (character) => (SHAPING.test(character) ? character : ''));
}

/** Removes what cannot be seen, and leaves at most one blank line in a row. */
function tidyText(text: string): string {
  return text
    .replace(UNPRINTABLE, '')
    .replace(/\S+/g, tidyWord)
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .normalize('NFC')
    .trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

const atLeast = (count: number) =>
  v.check((text: string) => text.replace(INVISIBLE, '').length >= count, `Use at least ${count} characters.`);
const atMost = (count: number) => v.maxLength<string, number, string>(count, `Use at most ${count} characters.`);

const PIN_MESSAGE = 'Place the pin on the map.';
const degrees = (limit: number) =>
  v.pipe(v.number(PIN_MESSAGE), v.minValue(-limit, PIN_MESSAGE), v.maxValue(limit, PIN_MESSAGE));
export const latSchema = degrees(90);
export const lonSchema = degrees(180);

const isRounded = v.check((value: number) => roundDegrees(value) === value, 'Round the position to 0.01°.');
export const cellEntries = { lat: v.pipe(latSchema, isRounded), lon: v.pipe(lonSchema, isRounded) };

export const idSchema = v.pipe(v.string(), v.uuid('This is not a UUID.'));
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

/** Any stable ID of the phone, such as a hex digest or a UUID. The server keeps only a hash of it. */
export const deviceIdSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{8,128}$/, 'A device ID is 8 to 128 letters, digits, dashes or underscores.'),
);

/** A path such as `/photos/<uuid>.jpg`. Put the server's address in front of it. */
export const photoUrlSchema = v.pipe(v.string(), v.regex(/^\/photos\/[0-9a-f-]{36}\.jpg$/, 'This is not a photo.'));

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.transform(tidyLine),
  v.toLowerCase(),
  v.maxLength(EMAIL_MAX, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/\.[a-z][a-z\d-]+$/, EMAIL_MESSAGE),
);

const CODE_MESSAGE = `Enter the ${CODE_DIGITS}-digit code from the email.`;
export const codeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.digits(CODE_MESSAGE),
  v.length(CODE_DIGITS, CODE_MESSAGE),
);

export const launchNameSchema = v.pipe(
  v.string('Enter a name.'),
  v.transform(tidyLine),
  atLeast(LAUNCH_NAME_MIN),
  atMost(LAUNCH_NAME_MAX),
);

export const launchNotesSchema = v.pipe(
  v.string('Notes must be text.'),
  v.transform(tidyText),
  atMost(LAUNCH_NOTES_MAX),
);

export const hazardDescriptionSchema = v.pipe(
  v.string('Describe the hazard.'),
  v.transform(tidyText),
  atLeast(HAZARD_DESCRIPTION_MIN),
  atMost(HAZARD_DESCRIPTION_MAX),
);
