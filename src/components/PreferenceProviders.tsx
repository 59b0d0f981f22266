import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/useReducedMotion';
import { TranslateContext } from '@/hooks/useTranslate';
import { TRANSLATORS } from '@/i18n/translate';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { AppThemeContext, DARK_THEME, LIGHT_THEME } from '@/theme';

/** Provides the theme, the language and the motion preference. */
export function PreferenceProviders({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const locale = useAppSelector((state) => state.settings.locale);
  const preference = useAppSelector((state) => state.settings.theme);
  const systemColorScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();

  const colorScheme = preference === 'auto' ? null : preference;
  const theme = (colorScheme ?? systemColorScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const pageColor = theme.colors.page;
  useEffect(
    () => device.setAppearance({ colorScheme, pageColor }),
    [device, colorScheme, pageColor],
  );

  return (
    <AppThemeContext value={theme}>
      <TranslateContext value={TRANSLATORS[locale]}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </TranslateContext>
    </AppThemeContext>
  );
}
