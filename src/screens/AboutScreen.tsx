import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { LinkRow } from '@/components/FormRows';
import { Screen } from '@/components/Screen';
import { PrivacyCard } from '@/components/about/PrivacyCard';
import { StaffNotice } from '@/components/about/StaffNotice';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/theme';

export function AboutScreen() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { device } = useServices();
  const { openScreen } = useScreenNavigation();
  return (
    <Screen
      title={t('about.title')}
      footer={
        <Button
          title={t('about.fullScreen')}
          icon="maximize"
          onPress={() => openScreen('Notice')}
        />
      }
    >
      <Card style={{ backgroundColor: colors.notice }}>
        <StaffNotice scale={0.7} />
      </Card>
      <PrivacyCard />
      <RowCard>
        <LinkRow
          icon="fileText"
          title={t('about.licenses')}
          onPress={() => openScreen('Licenses')}
        />
      </RowCard>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('about.version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}
