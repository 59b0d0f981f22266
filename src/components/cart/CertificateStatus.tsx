import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';
import { selectTotals } from '@/store/selectors';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Inline } from '../Layout';
import { Note } from '../Note';

import { SummaryStrip } from './SummaryStrip';

/** How much of the gift certificates would go unused, or how much is due in cash. */
export function CertificateStatus() {
  const t = useTranslate();
  const certificates = useAppSelector((state) => state.cart.giftCertificates);
  const { totalYen } = useAppSelector(selectTotals);
  if (certificates === null) return null;

  const { faceValueYen, count } = certificates;
  const unusedYen = faceValueYen * count - totalYen;
  const isExact = unusedYen === 0;
  const differenceKey = unusedYen > 0 ? 'total.certificatesUnused' : 'total.certificatesCashDue';
  return (
    <SummaryStrip tone={isExact ? 'accent' : 'neutral'}>
      <Note
        icon="gift"
        text={t('total.certificates', { faceValue: formatYen(faceValueYen), count })}
      />
      <Inline gap="xs">
        {isExact && <Icon name="circleCheck" size={16} color="accent" />}
        <AppText variant="captionBold" color={isExact ? 'accent' : 'text'}>
          {isExact
            ? t('total.certificatesExact')
            : t(differenceKey, { amount: formatYen(Math.abs(unusedYen)) })}
        </AppText>
      </Inline>
    </SummaryStrip>
  );
}
