import { View } from 'react-native';

import { TRANSLATORS } from '@/i18n/translate';
import { createStylesHook } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Inline } from '../Layout';

/** The notice for store staff, in both languages whatever the setting. `scale` 1 fills a phone. */
export function StaffNotice({ scale }: { scale: number }) {
  const styles = useStyles();
  const createFont = (size: number) => ({ fontSize: size * scale, lineHeight: size * scale * 1.4 });
  // The notice is for staff and is already sized to its space, so it ignores the system text size.
  const textProps = { color: 'onNotice', align: 'center', allowFontScaling: false } as const;
  return (
    <View style={[styles.notice, { gap: 20 * scale }]}>
      <Inline gap="xl">
        <Icon name="calculator" size={72 * scale} color="onNotice" />
        <Icon name="cameraOff" size={72 * scale} color="onNotice" />
      </Inline>
      <AppText
        {...textProps}
        role="heading"
        variant="title"
        accessibilityLanguage="ja"
        style={createFont(40)}
      >
        {TRANSLATORS.ja('about.noticeTitle')}
      </AppText>
      <AppText {...textProps} variant="title" accessibilityLanguage="ja" style={createFont(20)}>
        {TRANSLATORS.ja('about.noticeMessage')}
      </AppText>
      <View style={styles.rule} />
      <AppText
        {...textProps}
        role="heading"
        variant="title"
        accessibilityLanguage="en"
        style={createFont(28)}
      >
        {TRANSLATORS.en('about.noticeTitle')}
      </AppText>
      <AppText {...textProps} accessibilityLanguage="en" style={createFont(20)}>
        {TRANSLATORS.en('about.noticeMessage')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { alignItems: 'center' },
  rule: { alignSelf: 'stretch', height: 2, backgroundColor: colors.onNotice },
}));
