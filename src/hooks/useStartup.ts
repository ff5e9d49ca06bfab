import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/typography';
import type { Services } from '../services/createServices';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the saved data behind the splash screen. Returns false until both are ready. */
export function useStartup({ storage, platform }: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void storage.load().then(() => setIsDataLoaded(true));
    void platform.display.allowRotation();
  }, [storage, platform]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
