import { createContext, useContext } from 'react';

import { TRANSLATORS, type Translate } from '@/i18n/translate';

export const TranslateContext = createContext(TRANSLATORS.ja);

export function useTranslate(): Translate {
  return useContext(TranslateContext);
}
