import { Note } from '../Note';
import { StateMessage } from '../StateMessage';

import { useTranslate } from '@/hooks/useTranslate';

export function EmptyCart() {
  const t = useTranslate();
  return (
    <StateMessage icon="shoppingBasket" title={t('cart.empty')}>
      <Note icon="shieldCheck" text={t('cart.promise')} isCentered />
    </StateMessage>
  );
}
