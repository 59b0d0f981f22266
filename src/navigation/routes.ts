import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SpokenPrice } from '@/domain/speech/types';

interface PurchaseParams {
  month: string;
  purchaseId: string;
}

export type Routes = {
  Cart: undefined;
  Scan: undefined;
  Voice: undefined;
  Keypad: { spokenPrice: SpokenPrice } | undefined;
  ItemEdit: { itemId: string; opensCustomDiscount?: boolean };
  Budget: undefined;
  CartDiscounts: undefined;
  History: undefined;
  MonthlyBudget: undefined;
  Purchase: PurchaseParams;
  PaidAmount: PurchaseParams;
  Settings: undefined;
  About: undefined;
  Notice: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
