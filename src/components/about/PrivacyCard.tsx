import { Platform } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import type { MessageKey } from '@/i18n/translate';

import { AppText } from '../AppText';
import { Card, CardHeading } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Inline } from '../Layout';

const STATEMENTS: { icon: IconName; key: MessageKey }[] = [
  { icon: 'cameraOff', key: 'about.noImages' },
  { icon: 'smartphone', key: 'about.onDevice' },
  { icon: 'mic', key: 'about.audio' },
  { icon: 'wifiOff', key: 'about.offline' },
  { icon: 'globe', key: Platform.OS === 'ios' ? 'about.iosNetwork' : 'about.androidNetwork' },
];

export function PrivacyCard() {
  const t = useTranslate();
  return (
    <Card>
      <CardHeading icon="shieldCheck" title={t('about.privacy')} />
      {STATEMENTS.map(({ icon, key }) => (
        <Inline key={key} gap="md">
          <IconTile icon={icon} tone="neutral" />
          <AppText>{t(key)}</AppText>
        </Inline>
      ))}
    </Card>
  );
}
