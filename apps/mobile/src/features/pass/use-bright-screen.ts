import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { setBright } from '../../device/brightness';

/** Full brightness while this screen is the one in front. */
export function useBrightScreen(): void {
  useFocusEffect(
    useCallback(() => {
      void setBright(true);
      const appState = AppState.addEventListener('change', (state) => void setBright(state === 'active'));
      return () => {
        appState.remove();
        void setBright(false);
      };
    }, []),
  );
}
