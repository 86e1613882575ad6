import { persistedStore } from './persisted';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const useThemeStore = persistedStore<{ theme: ThemeChoice }>('theme', { theme: 'system' });
