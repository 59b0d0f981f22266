import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RowControl } from '../RowControl';

interface LicenseRowProps {
  /** The packages that share `text`. */
  packages: string[];
  license: string;
  text: string;
}

export function LicenseRow({ packages, license, text }: LicenseRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = packages.join(', ');
  return (
    <View>
      <RowControl
        label={`${title}, ${license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.title}>
          <AppText variant="bodyBold" numberOfLines={isExpanded ? undefined : 2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {license}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={18} color="secondaryText" />
      </RowControl>
      {isExpanded && (
        <AppText
          variant="small"
          color="secondaryText"
          accessibilityLanguage="en"
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
