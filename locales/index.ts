import de from './de.json';
import en from './en.json';

export type Translations = typeof en;

export const TRANSLATIONS = {en, de} satisfies Record<string, Translations>;
