import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ToastStack } from '@/components/ToastStack';
import { ACTION_BAR_OVERHANG, ActionBar } from '@/components/cart/ActionBar';
import { CartList } from '@/components/cart/CartList';
import { CartTopBar } from '@/components/cart/CartTopBar';
import { ClearCartDialog } from '@/components/cart/ClearCartDialog';
import { MenuDrawer } from '@/components/cart/MenuDrawer';
import { useToasts } from '@/hooks/useToasts';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';
import { selectHasCartContent } from '@/store/selectors';
import { SPACE } from '@/theme';

export function CartScreen() {
  const t = useTranslate();
  const { showToast } = useToasts();
  const hasCartContent = useAppSelector(selectHasCartContent);
  const [isTotalHidden, setIsTotalHidden] = useState(false);
  const [overlay, setOverlay] = useState<'menu' | 'clear' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <ScreenFrame>
      <CartTopBar showsTotal={isTotalHidden} onOpenMenu={() => setOverlay('menu')} />
      <View style={styles.body}>
        <CartList onTotalHiddenChange={setIsTotalHidden} />
        <ToastStack bottom={ACTION_BAR_OVERHANG + SPACE.sm} />
      </View>
      <ActionBar
        onClear={() =>
          hasCartContent ? setOverlay('clear') : showToast({ message: t('cart.alreadyEmpty') })
        }
      />
      {overlay === 'menu' && <MenuDrawer onClose={closeOverlay} />}
      {overlay === 'clear' && <ClearCartDialog onClose={closeOverlay} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
