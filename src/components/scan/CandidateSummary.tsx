import { StyleSheet, View } from 'react-native';

import type { ItemFields } from '@/domain/cart/types';
import { formatSen, formatYen } from '@/domain/formatYen';
import type { ScannedPrice } from '@/domain/input/resolveScanCandidate';
import type { ScanCandidate } from '@/domain/priceTag/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Scanner } from '@/hooks/useScanner';
import { useTotalPreview } from '@/hooks/useTotalPreview';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { describeDiscount, joinDetails } from '@/i18n/describe';
import type { Translate } from '@/i18n/translate';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Chip } from '../Chip';
import { Inline, Spread } from '../Layout';
import { Note } from '../Note';
import { EntryAmount } from '../entry/EntryAmount';

const LOW_CONFIDENCE = 0.35;

interface CandidateSummaryProps {
  scanner: Scanner;
  candidate: ScanCandidate;
  price: ScannedPrice;
  fields: ItemFields;
}

function describeSource(t: Translate, { candidate, price, fields }: CandidateSummaryProps): string {
  if (candidate.confidence < LOW_CONFIDENCE) return t('scan.lowConfidence');
  if (price.isRateReplaced) return t('scan.rateFromSettings', { rate: fields.taxRate });
  if (price.basis === null) return t('scan.basisUnknown');
  const { pair } = candidate;
  return joinDetails(t, [
    pair !== null &&
      price.otherPrice === null &&
      `${t('tax.included')} ${formatSen(pair.includedSen)}`,
    price.taxRate === fields.taxRate ? t('scan.rateFromTag') : t('scan.checkRate'),
  ]);
}

/** The price that a capture would add, with chips for the pair's other price and a sticker. */
export function CandidateSummary(props: CandidateSummaryProps) {
  const t = useTranslate();
  const { scanner, price, fields } = props;
  const { isOverBudget } = useTotalPreview(fields);
  const fontSize = useIsShortWindow() ? 32 : 44;
  const { otherPrice } = price;
  const offer = price.suggestedDiscount && describeDiscount(t, price.suggestedDiscount);
  useAnnouncement(`${formatYen(fields.priceYen)} ${t(`tax.${fields.basis}`)}`, {
    announcesFirst: true,
  });

  return (
    <View>
      <Spread>
        <Inline style={styles.price}>
          <EntryAmount
            priceYen={fields.priceYen}
            quantityText={fields.quantity > 1 ? String(fields.quantity) : null}
            fontSize={fontSize}
          />
          <Badge
            text={t(`tax.${fields.basis}`)}
            tone={price.basis === null ? 'warning' : 'accent'}
          />
        </Inline>
        <Inline style={styles.chips}>
          {otherPrice && (
            <Chip
              role="button"
              title={formatYen(otherPrice.priceYen)}
              detail={t(`tax.${otherPrice.basis}`)}
              label={t('scan.useOtherPrice', {
                amount: formatYen(otherPrice.priceYen),
                basis: t(`tax.${otherPrice.basis}`),
              })}
              onPress={() => scanner.selectPairBasis(otherPrice.basis)}
            />
          )}
          {offer !== null && (
            <Chip
              role="checkbox"
              title={offer}
              detail={t(fields.discount ? 'scan.discountApplied' : 'scan.tapToApply')}
              label={t('scan.applyDiscount', { discount: offer })}
              isSelected={fields.discount !== null}
              onPress={scanner.toggleSuggestedDiscount}
            />
          )}
        </Inline>
      </Spread>
      <AppText variant="caption" color="secondaryText" isInFixedArea>
        {describeSource(t, props)}
      </AppText>
      {isOverBudget && (
        <Note icon="circleAlert" color="danger" text={t('scan.overBudget')} isInFixedArea />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { minHeight: 48, flexShrink: 1, flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  chips: { gap: 6 },
});
