import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslate } from '@/hooks/useTranslate';
import { AboutScreen } from '@/screens/AboutScreen';
import { BudgetScreen } from '@/screens/BudgetScreen';
import { CartDiscountsScreen } from '@/screens/CartDiscountsScreen';
import { CartScreen } from '@/screens/CartScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ItemEditScreen } from '@/screens/ItemEditScreen';
import { KeypadScreen } from '@/screens/KeypadScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { MonthlyBudgetScreen } from '@/screens/MonthlyBudgetScreen';
import { NoticeScreen } from '@/screens/NoticeScreen';
import { PaidAmountScreen } from '@/screens/PaidAmountScreen';
import { PurchaseScreen } from '@/screens/PurchaseScreen';
import { ScanScreen } from '@/screens/ScanScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { VoiceScreen } from '@/screens/VoiceScreen';
import { useAppTheme } from '@/theme';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function AppNavigator() {
  const t = useTranslate();
  const { isDark, colors } = useAppTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, title: t('common.appName') }}
      >
        <Stack.Screen name="Cart" component={CartScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="Keypad" component={KeypadScreen} />
        <Stack.Screen name="ItemEdit" component={ItemEditScreen} />
        <Stack.Screen name="Budget" component={BudgetScreen} />
        <Stack.Screen name="CartDiscounts" component={CartDiscountsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="MonthlyBudget" component={MonthlyBudgetScreen} />
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
        <Stack.Screen name="PaidAmount" component={PaidAmountScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Notice" component={NoticeScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
