import type { Language } from '@arrivo/api-client';
import { I18n } from 'i18n-js';

import { en } from './en';
import { es } from './es';

/** A string, or the plural forms that the `count` value selects from. */
type CatalogText = string | { one: string; other: string };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends CatalogText ? Key : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TextKey = KeyPath<typeof en>;

const i18n = new I18n({ en, es }, { locale: 'en' });
let localeTag = 'en-US';

/** Selects the first of the phone's languages that has a catalog, or English. */
export function selectLanguage(languageTags: string[]): void {
  localeTag = languageTags.find((tag) => /^(en|es)\b/.test(tag)) ?? 'en-US';
  i18n.locale = getLanguage();
}

export function getLanguage(): Language {
  return localeTag.startsWith('es') ? 'es' : 'en';
}

/** Returns the BCP 47 tag for Intl formats. */
export function getLocaleTag(): string {
  return localeTag;
}

/** Returns a catalog text with its `%{name}` placeholders filled. The language is unknown while modules load. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
