import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, scroll bars) follow the chosen theme. */
export const applyAppearance = (theme: 'system' | 'light' | 'dark'): void =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
