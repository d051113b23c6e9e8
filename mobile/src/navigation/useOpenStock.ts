import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function, so that memoised rows can take it as a prop. */
export function useOpenStock(): (symbol: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (symbol) => {
      // The screen loses focus on the first press, so a double tap opens the stock once.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push('StockDetail', { symbol }));
      }
    },
    [navigation],
  );
}
