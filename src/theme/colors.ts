export type ColorScheme = 'light' | 'dark';

/** The meaning of a coloured element. Each tone has a text colour and a tint to put behind it. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'purple' | 'neutral';

export interface ToneColors {
  text: string;
  tint: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: {
    background: string;
    surface: string;
    mutedSurface: string;
    border: string;
    inputBorder: string;
    text: string;
    secondaryText: string;
    primaryFill: string;
    mapLand: string;
  };
  tones: Record<Tone, ToneColors>;
}

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  navy: '#14213D',
  routeBlue: '#1687F8',
  routeTeal: '#21C7B7',
  dangerFill: '#C62F35',
  successFill: '#0B7A55',
  warningFill: '#8F5C00',
  scrim: 'rgba(11, 18, 32, 0.55)',
  whiteOverlay: 'rgba(255, 255, 255, 0.2)',
} as const;

export const gradients = {
  action: ['#0E67C7', '#0B7F76'],
  progress: [fixedColors.routeBlue, fixedColors.routeTeal],
  coverScrim: ['rgba(11, 18, 32, 0.35)', 'rgba(11, 18, 32, 0.08)', 'rgba(11, 18, 32, 0.55)'],
  coverTextScrim: ['rgba(11, 18, 32, 0.55)', 'rgba(11, 18, 32, 0.75)'],
} as const;

export const floatingShadow = '0 2px 10px rgba(11, 18, 32, 0.18)';

export const memberColors = ['#0E67C7', '#8E24AA', '#C2410C', '#00796B', '#C62F35', '#4F46E5'] as const;

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F5F8FC',
      surface: '#FFFFFF',
      mutedSurface: '#F8FAFD',
      border: '#E1E8F2',
      inputBorder: '#8491A7',
      text: '#14213D',
      secondaryText: '#5B6880',
      primaryFill: '#0E67C7',
      mapLand: '#EDF1EA',
    },
    tones: {
      primary: { text: '#0E67C7', tint: '#EAF4FF' },
      success: { text: '#0B7A55', tint: '#E9F8F1' },
      warning: { text: '#8F5C00', tint: '#FFF5DD' },
      error: { text: '#C62F35', tint: '#FFF0F0' },
      purple: { text: '#5B45C9', tint: '#F0EDFF' },
      neutral: { text: '#5B6880', tint: '#EBF0F7' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#0B1220',
      surface: '#141E2E',
      mutedSurface: '#1B293D',
      border: '#2A384C',
      inputBorder: '#66788F',
      text: '#F2F6FC',
      secondaryText: '#A9B7CA',
      primaryFill: '#1273DE',
      mapLand: '#172033',
    },
    tones: {
      primary: { text: '#60A5FA', tint: '#122D49' },
      success: { text: '#63D7A8', tint: '#123429' },
      warning: { text: '#FFD36A', tint: '#3B2C11' },
      error: { text: '#FF9B9F', tint: '#3C1D22' },
      purple: { text: '#BBAEFF', tint: '#28223F' },
      neutral: { text: '#A9B7CA', tint: '#223046' },
    },
  },
};
