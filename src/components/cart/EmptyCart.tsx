import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';

import { Note } from '../Note';
import { StateMessage } from '../StateMessage';

export function EmptyCart() {
  const t = useTranslate();
  const isShortWindow = useIsShortWindow();
  return (
    <StateMessage icon="shoppingBasket" title={t('cart.empty')}>
      {!isShortWindow && <Note icon="shieldCheck" text={t('cart.privacyNote')} isCentered />}
    </StateMessage>
  );
}
