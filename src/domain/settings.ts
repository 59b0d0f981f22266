import type { FoodTaxRate, PriceBasis } from './cart/types';

export const DEFAULT_RATES = [8, 10] as const;
export const LOCALES = ['ja', 'en'] as const;
export const THEME_PREFERENCES = ['auto', 'light', 'dark'] as const;

export type Locale = (typeof LOCALES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  /** 8 stands for the food rate, whose value is `foodTaxRate`. */
  defaultRate: (typeof DEFAULT_RATES)[number];
  defaultBasis: PriceBasis;
  foodTaxRate: FoodTaxRate;
  /** The date (YYYY-MM-DD) of the latest food rate change that the shopper has answered. */
  answeredFoodRateDate: string | null;
  volumeCapture: boolean;
  haptics: boolean;
  locale: Locale;
  theme: ThemePreference;
  lastBudgetYen: number | null;
  monthlyBudgetYen: number | null;
}

export function createDefaultSettings(deviceLanguageCode: string | null): Settings {
  return {
    defaultRate: 8,
    defaultBasis: 'excluded',
    foodTaxRate: 8,
    answeredFoodRateDate: null,
    volumeCapture: true,
    haptics: true,
    locale: deviceLanguageCode === 'ja' ? 'ja' : 'en',
    theme: 'auto',
    lastBudgetYen: null,
    monthlyBudgetYen: null,
  };
}

/** Returns `storedSettings`, which loaded late, with the changes made to `defaults` since. */
export function mergeSettings(
  storedSettings: Settings,
  currentSettings: Settings,
  defaults: Settings,
): Settings {
  const changedEntries = Object.entries(currentSettings).filter(
    ([name, value]) => value !== defaults[name as keyof Settings],
  );
  return { ...storedSettings, ...Object.fromEntries(changedEntries) };
}
