const light = {
  page: '#F8F9FB',
  card: '#FFFFFF',
  hairline: '#E5E7EB',
  outline: '#8891A4',
  ink: '#1E1E1E',
  muted: '#6D6D6D',
  'muted-tint': '#F5F5F5',
  brand: '#3D7861',
  'brand-tint': '#E5F3EE',
  'brand-fill': '#3D7861',
  'on-fill': '#FFFFFF',
  good: '#16813E',
  'good-tint': '#DCFCE7',
  attention: '#9A6306',
  'attention-tint': '#FEF3C7',
  'attention-edge': '#F59E0B',
  bad: '#D11212',
  'bad-tint': '#FEE2E2',
  info: '#0B5FE8',
  'info-tint': '#DBEAFE',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F0F0F',
  card: '#181818',
  hairline: '#3A3A3A',
  outline: '#646464',
  ink: '#FAFAFA',
  muted: '#A3A3A3',
  'muted-tint': '#272727',
  brand: '#5BAD8C',
  'brand-tint': '#1A3C2E',
  'brand-fill': '#4F9D7E',
  'on-fill': '#0F0F0F',
  good: '#22C55E',
  'good-tint': '#1E3C28',
  attention: '#F59E0B',
  'attention-tint': '#3C2D0F',
  'attention-edge': '#F59E0B',
  bad: '#F15A5A',
  'bad-tint': '#3C1010',
  info: '#60A5FA',
  'info-tint': '#192841',
};

export const palettes = { light, dark };

/** A colour that carries meaning. Each has a tint to stand on. */
export type Tone = 'muted' | 'brand' | 'good' | 'attention' | 'bad' | 'info';

export const scrim = 'rgba(0, 0, 0, 0.6)';

/** What a photo's transparent parts are laid on. */
export const photoGround = '#FFFFFF';

export const shadows = {
  floating: { boxShadow: '0 12px 28px rgba(0, 0, 0, 0.15)' },
  dialog: { boxShadow: '0 8px 16px rgba(0, 0, 0, 0.35)' },
  segment: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  display: 'SpaceGrotesk_700Bold',
};
