import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Calls onBlur when the calling screen loses focus. Outside the navigator, it does nothing. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onBlur()), [navigation, onBlur]);
}
