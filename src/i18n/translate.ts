import { I18n } from 'i18n-js';

import type { Locale } from '@/domain/settings';

import { englishMessages } from './locales/en';
import { japaneseMessages, type Messages } from './locales/ja';

type PluralForms = { one: string; other: string };

type LeafPath<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | PluralForms
    ? Name
    : `${Name}.${LeafPath<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPath<Messages>;

/** Never pass the shopper's own text in `values`: a `%{…}` inside it would be interpolated too. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ ja: japaneseMessages, en: englishMessages });

export const TRANSLATORS: Record<Locale, Translate> = {
  ja: (key, values) => i18n.t(key, { ...values, locale: 'ja' }),
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
};
