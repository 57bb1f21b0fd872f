import { I18n } from 'i18n-js';

import { en } from './en';

type Leaf = string | { one: string; other: string };
type Paths<T> = { [K in keyof T & string]: T[K] extends Leaf ? K : `${K}.${Paths<T[K]>}` }[keyof T & string];

export type TextKey = Paths<typeof en>;

const catalog = new I18n({ en }, { defaultLocale: 'en', enableFallback: true });

export function setLanguage(tag: string): void {
  catalog.locale = tag;
}

export function t(key: TextKey, values?: Record<string, string | number>): string {
  return catalog.t(key, values);
}
