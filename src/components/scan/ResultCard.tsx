import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Scanner } from '@/hooks/useScanner';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { useAppSelector } from '@/store/hooks';
import { SIZE, SPACE, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Inline } from '../Layout';
import type { Emphasis } from '../SegmentedControl';
import { TaxControls } from '../TaxControls';

import { CandidateSummary } from './CandidateSummary';
import { LastScannedItem } from './LastScannedItem';

function getBasisEmphasis(price: Scanner['price']): Emphasis {
  if (price === null) return 'normal';
  return price.basis === null ? 'high' : 'low';
}

function SearchStatus({ isStarting }: { isStarting: boolean }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <Inline style={styles.searchStatus}>
      {isStarting ? (
        <ActivityIndicator color={colors.secondaryText} aria-hidden />
      ) : (
        <Icon name="scanText" size={22} color="secondaryText" />
      )}
      <AppText variant="bodyBold" color="secondaryText" isInFixedArea>
        {t(isStarting ? 'scan.starting' : 'scan.searching')}
      </AppText>
    </Inline>
  );
}

export function ResultCard({ scanner, isStarting }: { scanner: Scanner; isStarting: boolean }) {
  const t = useTranslate();
  const isShortWindow = useIsShortWindow();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, SPACE.sm);
  const isVolumeCaptureOn = useAppSelector((state) => state.settings.volumeCapture);
  const { candidate, price, fields, lastItem } = scanner;
  return (
    <View style={[styles.area, isShortWindow && styles.shortArea, { marginBottom }]}>
      <Card style={isShortWindow ? styles.shortCard : styles.card}>
        <View style={[styles.candidate, isShortWindow && styles.shortCandidate]}>
          {candidate && price && fields ? (
            <CandidateSummary
              scanner={scanner}
              candidate={candidate}
              price={price}
              fields={fields}
            />
          ) : (
            <SearchStatus isStarting={isStarting} />
          )}
        </View>
        <TaxControls choice={scanner.taxChoice} basisEmphasis={getBasisEmphasis(price)} />
        {lastItem && <LastScannedItem key={lastItem.id} item={lastItem} scanner={scanner} />}
        <Button title={t('common.addToBasket')} icon="plus" onPress={scanner.pressCapture} />
        {isVolumeCaptureOn && !(isShortWindow && lastItem) && (
          <AppText variant="small" color="secondaryText" align="center" isInFixedArea>
            {t('scan.volumeHint')}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
  },
  shortArea: { paddingHorizontal: 6 },
  card: { gap: 10, padding: SPACE.md },
  shortCard: { gap: 6, paddingHorizontal: 10, paddingVertical: SPACE.sm },
  candidate: { minHeight: 74, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  shortCandidate: { minHeight: 67 },
  searchStatus: { justifyContent: 'center' },
});
