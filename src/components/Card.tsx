import { Children, Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

const MIN_WIDTH_FOR_FULL_PADDING = 360;

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_PADDING;
  return (
    <View {...viewProps} style={[styles.card, styles.padded, isNarrow && styles.narrow, style]} />
  );
}

export interface CardHeadingProps {
  title: string;
  icon: IconName;
}

export function CardHeading({ title, icon }: CardHeadingProps) {
  return (
    <Inline>
      <Icon name={icon} size={18} color="accent" />
      <AppText role="heading" variant="bodyBold" color="accent">
        {title}
      </AppText>
    </Inline>
  );
}

/** A card whose children are full-width rows with a line between them. */
export function RowCard({
  heading,
  children,
}: {
  heading?: CardHeadingProps;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {heading && (
        <View style={styles.heading}>
          <CardHeading {...heading} />
        </View>
      )}
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  narrow: { paddingHorizontal: SPACE.md },
  clipped: { overflow: 'hidden' },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
