import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { LicenseRow } from '@/components/about/LicenseRow';
import licenseGroups from '@/components/about/licenses.json';
import { useTranslate } from '@/hooks/useTranslate';

export function LicensesScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('about.licenses')}>
      <AppText color="secondaryText">{t('about.licensesIntro')}</AppText>
      <RowCard>
        {licenseGroups.map((group) => (
          <LicenseRow key={group.packages[0]} {...group} />
        ))}
      </RowCard>
    </Screen>
  );
}
