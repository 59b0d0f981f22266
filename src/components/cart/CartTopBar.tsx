import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TopBar } from '../TopBar';
import { TotalFigure } from '../budget/RunningTotal';

interface CartTopBarProps {
  /** Shows the total in place of the app's name, while the summary card is scrolled away. */
  showsTotal: boolean;
  onOpenMenu(): void;
}

export function CartTopBar({ showsTotal, onOpenMenu }: CartTopBarProps) {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  return (
    <TopBar
      left={<IconButton icon="menu" label={t('cart.menu')} onPress={onOpenMenu} />}
      right={
        <IconButton
          icon="calendarDays"
          label={t('history.title')}
          onPress={() => openScreen('History')}
        />
      }
    >
      {showsTotal ? (
        <TotalFigure />
      ) : (
        <>
          <Icon name="shoppingBasket" size={24} color="accent" />
          <AppText role="heading" variant="title" isInFixedArea>
            {t('common.appName')}
          </AppText>
        </>
      )}
    </TopBar>
  );
}
