import {z} from 'zod';
import {AppError} from './appError';

/** White space, and the zero-width and direction marks that copying from a web page adds. */
const INVISIBLE_CHARACTER = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export const MAX_NAME_LENGTH = 40;

export function trimInput(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && INVISIBLE_CHARACTER.test(text[startIndex])) {
    startIndex++;
  }
  while (endIndex > startIndex && INVISIBLE_CHARACTER.test(text[endIndex - 1])) {
    endIndex--;
  }
  return text.slice(startIndex, endIndex);
}

/** True for a line break, a tab, or a control or zero-width character; false for a plain space. */
export function hasUnprintableCharacter(text: string): boolean {
  return Array.from(text).some(
    character =>
      character < ' ' ||
      (character >= '\u007f' && character <= '\u009f') ||
      (character !== ' ' && INVISIBLE_CHARACTER.test(character)),
  );
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Puts `text` on one line with single spaces and composed characters. */
export function normalizeLine(text: string): string {
  return trimInput(text).replace(/\s+/g, ' ').normalize('NFC');
}

/** Parses the name of a destination, switcher, light or phone. */
export function parseName(text: string): string {
  const name = normalizeLine(text);
  const characterCount = countCharacters(name);
  if (characterCount === 0) {
    throw new AppError('nameRequired', 'name is empty');
  }
  if (characterCount > MAX_NAME_LENGTH) {
    throw new AppError(
      'nameTooLong',
      `name is ${characterCount} characters; maximum is ${MAX_NAME_LENGTH}`,
    );
  }
  return name;
}

/** Wraps a parser that throws `AppError` as a form field. The issue's message is the error code. */
export function createFieldSchema<Value>(
  parseText: (text: string) => Value,
): z.ZodType<Awaited<Value>, string> {
  return z.string().transform((text, context): Value => {
    try {
      return parseText(text);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      context.addIssue({code: 'custom', message: error.code});
      return z.NEVER;
    }
  });
}
