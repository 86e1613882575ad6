import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { palettes, type Palette } from './tokens';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = (): Palette => palettes[use(SchemeContext)];

const asVariables = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value])));

/** The values behind Tailwind's colour classes. */
export const paletteVariables = {
  light: asVariables(palettes.light),
  dark: asVariables(palettes.dark),
};
