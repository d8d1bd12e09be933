import {AppError} from './appError';
import {countCharacters, normalizeLine} from './textInput';

const MAX_TITLE_LENGTH = 100;
/** Keyboards capitalise the word and add spaces inside the braces. */
const PLACEHOLDER_PATTERN = /\{ ?date ?\}/gi;

export function appendDatePlaceholder(text: string): string {
  return normalizeLine(`${text} {date}`);
}

function expandTitle(text: string, date: Date, languageTag: string): string {
  return normalizeLine(text).replace(PLACEHOLDER_PATTERN, () =>
    date.toLocaleDateString(languageTag, {day: 'numeric', month: 'short', year: 'numeric'}),
  );
}

/** Returns the expanded title, or `null` for a text that is oversized or has no placeholder. */
export function previewTitle(text: string, date: Date, languageTag: string): string | null {
  const hasPreview = countCharacters(text) <= MAX_TITLE_LENGTH && text.match(PLACEHOLDER_PATTERN);
  return hasPreview ? expandTitle(text, date, languageTag) : null;
}

function checkTitleLength(title: string): void {
  const characterCount = countCharacters(title);
  if (characterCount === 0) {
    throw new AppError('titleRequired', 'title is empty');
  }
  if (characterCount > MAX_TITLE_LENGTH) {
    throw new AppError(
      'titleTooLong',
      `title is ${characterCount} characters; maximum is ${MAX_TITLE_LENGTH}`,
    );
  }
}

/** Returns the expanded title, or throws if YouTube would reject it. */
export function parseTitle(text: string, date: Date, languageTag: string): string {
  // Expansion only lengthens the text, so an oversized one is rejected without that work.
  checkTitleLength(normalizeLine(text));
  const title = expandTitle(text, date, languageTag);
  checkTitleLength(title);
  if (/[<>]/.test(title)) {
    throw new AppError('titleCharacters', 'title contains < or >');
  }
  return title;
}

/** Returns the text with its placeholders, or throws unless it expands to a valid title today. */
export function parseTemplateText(text: string, languageTag: string): string {
  parseTitle(text, new Date(), languageTag);
  return normalizeLine(text);
}
