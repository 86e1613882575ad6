import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../api/connection';
import { restoreDeviceState } from '../api/session';
import { fontFiles } from '../theme/font-files';
import { startClock } from './use-clock';

export { queryClient } from '../api/query-client';

/** Whether the fonts and everything kept on the device are ready. It needs no network. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    watchConnection();
    void restoreDeviceState().finally(() => setRestored(true));
    const focus = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => focus.remove();
  }, []);
  useEffect(startClock, []);

  return restored && (fontsLoaded || fontError !== null);
}
