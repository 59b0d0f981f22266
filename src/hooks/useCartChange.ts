import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import type { Refusal } from '@/domain/cart/refusals';
import { describeRefusal } from '@/i18n/describe';
import { changeCart } from '@/store/cartThunks';
import { useAppDispatch } from '@/store/hooks';

import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';

/** Returns a function that tells the shopper why a change was refused. */
export function useRefusalToast(): (refusal: Refusal) => void {
  const t = useTranslate();
  const { showToast } = useToasts();
  return useCallback(
    (refusal) => showToast({ message: describeRefusal(t, refusal) }),
    [t, showToast],
  );
}

/** Returns a function that applies a cart action, or shows its refusal. */
export function useCartChange(): (action: UnknownAction) => void {
  const dispatch = useAppDispatch();
  const showRefusal = useRefusalToast();
  return useCallback(
    (action) => {
      const refusal = dispatch(changeCart(action));
      if (refusal !== null) showRefusal(refusal);
    },
    [dispatch, showRefusal],
  );
}
