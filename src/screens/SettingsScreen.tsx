import { RowCard } from '@/components/Card';
import { FieldRow, SwitchRow } from '@/components/FormRows';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BasisControl } from '@/components/TaxControls';
import { getDefaultTaxRate } from '@/domain/cart/foodTaxRate';
import { FOOD_TAX_RATES } from '@/domain/cart/types';
import { DEFAULT_RATES, LOCALES, THEME_PREFERENCES, type Settings } from '@/domain/settings';
import { useTranslate } from '@/hooks/useTranslate';
import { TRANSLATORS } from '@/i18n/translate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/settingsSlice';
import { setDefaultBasis, setFoodTaxRate } from '@/store/settingsThunks';

export function SettingsScreen() {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const changeSettings = (changes: Partial<Settings>) => dispatch(settingsChanged(changes));

  return (
    <Screen title={t('settings.title')}>
      <RowCard heading={{ icon: 'percent', title: t('settings.newPrices') }}>
        <FieldRow title={t('settings.defaultRate')}>
          <SegmentedControl
            label={t('settings.defaultRate')}
            options={DEFAULT_RATES}
            value={settings.defaultRate}
            getTitle={(defaultRate) => `${getDefaultTaxRate({ ...settings, defaultRate })}%`}
            onChange={(defaultRate) => changeSettings({ defaultRate })}
          />
        </FieldRow>
        <FieldRow title={t('settings.defaultBasis')}>
          <BasisControl
            label={t('settings.defaultBasis')}
            value={settings.defaultBasis}
            onChange={(basis) => dispatch(setDefaultBasis(basis))}
          />
        </FieldRow>
        <FieldRow title={t('settings.foodRate')} hint={t('settings.foodRateHint')}>
          <SegmentedControl
            label={t('settings.foodRate')}
            options={FOOD_TAX_RATES}
            value={settings.foodTaxRate}
            getTitle={(taxRate) => `${taxRate}%`}
            onChange={(taxRate) => dispatch(setFoodTaxRate(taxRate))}
          />
        </FieldRow>
      </RowCard>

      <RowCard heading={{ icon: 'scanText', title: t('settings.scanning') }}>
        <SwitchRow
          title={t('settings.volumeCapture')}
          hint={t('settings.volumeCaptureHint')}
          isOn={settings.volumeCapture}
          onChange={(volumeCapture) => changeSettings({ volumeCapture })}
        />
        <SwitchRow
          title={t('settings.haptics')}
          hint={t('settings.hapticsHint')}
          isOn={settings.haptics}
          onChange={(haptics) => changeSettings({ haptics })}
        />
      </RowCard>

      <RowCard heading={{ icon: 'palette', title: t('settings.display') }}>
        <FieldRow title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LOCALES}
            value={settings.locale}
            getTitle={(locale) => TRANSLATORS[locale]('settings.languageName')}
            onChange={(locale) => changeSettings({ locale })}
          />
        </FieldRow>
        <FieldRow title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_PREFERENCES}
            value={settings.theme}
            getTitle={(theme) => t(`settings.${theme}`)}
            onChange={(theme) => changeSettings({ theme })}
          />
        </FieldRow>
      </RowCard>
    </Screen>
  );
}
