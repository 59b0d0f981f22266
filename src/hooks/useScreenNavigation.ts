import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Routes } from '@/navigation/routes';

type RouteArguments<Name extends keyof Routes> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

/** Navigation that acts only while its screen is focused, so that a double tap navigates once. */
export function useScreenNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    function dispatchIfFocused(action: Parameters<typeof navigation.dispatch>[0]) {
      if (navigation.isFocused()) navigation.dispatch(action);
    }
    return {
      openScreen<Name extends keyof Routes>(...[name, params]: RouteArguments<Name>) {
        dispatchIfFocused(StackActions.push(name, params));
      },
      replaceScreen<Name extends keyof Routes>(...[name, params]: RouteArguments<Name>) {
        dispatchIfFocused(StackActions.replace(name, params));
      },
      closeScreen() {
        dispatchIfFocused(StackActions.pop());
      },
    };
  }, [navigation]);
}
