import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { applyAppearance } from '@/lib/device/appearance';
import { useThemeStore } from '@/lib/stores/theme-store';
import { paletteVariables, SchemeContext } from '@/lib/theme/use-palette';

/** Gives colour classes their values. A modal needs its own, as on the web it is outside the page. */
export function PaletteScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={paletteVariables[use(SchemeContext)]}>
      {children}
    </View>
  );
}

export function Theme({ children }: PropsWithChildren): ReactNode {
  const { theme } = useThemeStore();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  useEffect(() => applyAppearance(theme), [theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaletteScope>{children}</PaletteScope>
    </SchemeContext>
  );
}
