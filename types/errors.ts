import type {Translations} from '../locales';

/** Each code has a message for the user under `errors` in the translations. */
export type ErrorCode = keyof Translations['errors'];
