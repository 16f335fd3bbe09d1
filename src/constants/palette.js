const BRAND_COLORS = {
  white: '#FFFFFF',
  paper: '#FCFBF9',
  sand: '#E9E6D7',
  leaf: '#4CAF66',
  forest: '#2F6F3F',
  forestDeep: '#1F4D2B',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES = {
  light: {
    ...BRAND_COLORS,
    welcomeTop: '#E9E6D7',
    welcomeInk: '#1F4D2B',
    pageTop: '#FCFBF9',
    pageBottom: '#FAF6F0',
    card: '#FFFFFF',
    inset: '#F3F4F6',
    track: '#EFEEE9',
    border: '#E5E7EB',
    outline: '#8A919E',
    ink: '#111827',
    muted: '#5F6673',
    primary: '#2F6F3F',
    primaryText: '#2F6F3F',
    onPrimary: '#FFFFFF',
    primaryTint: '#E7F5EC',
    caution: '#92400E',
    cautionTint: '#FEF3C7',
    danger: '#B91C1C',
    dangerTint: '#FEE2E2',
  },
  dark: {
    ...BRAND_COLORS,
    welcomeTop: '#0F172A',
    welcomeInk: '#E7F5EC',
    pageTop: '#0F172A',
    pageBottom: '#1A3A2A',
    card: '#1E293B',
    inset: '#273549',
    track: '#273549',
    border: '#334155',
    outline: '#64748B',
    ink: '#F1F5F9',
    muted: '#94A3B8',
    primary: '#4CAF66',
    primaryText: '#6FCF85',
    onPrimary: '#0F172A',
    primaryTint: '#132B1C',
    caution: '#FCD34D',
    cautionTint: '#3A2A08',
    danger: '#F87171',
    dangerTint: '#3B1414',
  },
};

export const PROFILE_COLORS = {
  orange: '#E8590C',
  blue: '#1C7ED6',
  purple: '#9C5FE0',
  teal: '#0C9AA8',
  pink: '#E0457B',
  green: '#2F9E44',
  ochre: '#B7791F',
  slate: '#748296',
};

export const ILLUSTRATION_COLORS = {
  ...BRAND_COLORS,
  sprout: '#6FCF85',
  rulerMark: '#B8AE92',
  skin: '#E2A878',
  skinDeep: '#A8693F',
  hair: '#3B2A20',
  trousers: '#1E293B',
  pot: '#B7791F',
};

export const SHADOWS = {
  card: { boxShadow: '0px 2px 8px rgba(17, 24, 39, 0.07)' },
  row: { boxShadow: '0px 1px 3px rgba(17, 24, 39, 0.09)' },
  floating: { boxShadow: '0px 8px 22px rgba(17, 24, 39, 0.16)' },
};
