export function applyAppearance(theme: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
