export type ColorScheme = 'light' | 'dark';

/** The meaning of a badge, banner or icon. Text or an icon always accompanies the colour. */
export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export interface Colors {
  background: string;
  backgroundGradient: { color: string; topOpacity: number; bottomOpacity: number };
  surface: string;
  /** The selected option of a segmented control, and stepper buttons. */
  raisedSurface: string;
  inputBackground: string;
  /** The track of a segmented control that sits on the screen background. */
  screenTrack: string;
  selectionBorder: string;
  border: string;
  backdrop: string;
  textHeading: string;
  textPrimary: string;
  textSecondary: string;
  /** Text on a fill in a tone's `text` colour. */
  textOnTone: string;
  accent: string;
  textOnAccent: string;
  primaryButton: string;
  primaryButtonText: string;
  primaryButtonIcon: string;
  tabBar: string;
  tabBarSelection: string;
  tabBarText: string;
  tabBarTextInactive: string;
  tabBarShadow: string;
  toggleThumb: string;
  plateText: string;
  plateBackground: string;
  restSegment: string;
  /** The backgrounds are opaque, so that the contrast holds on the screen's gradient too. */
  tones: Record<Tone, { text: string; background: string }>;
}

const sharedColors = {
  accent: '#EA7600',
  textOnAccent: '#1C1917',
  tabBarText: '#FFFFFF',
  tabBarTextInactive: '#D6D3D1',
  tabBarSelection: 'rgba(255, 255, 255, 0.2)',
  tabBarShadow: 'rgba(29, 29, 27, 0.24)',
  toggleThumb: '#FFFFFF',
  plateText: '#F7B917',
  plateBackground: '#1D1D1B',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    ...sharedColors,
    background: '#F2F2F7',
    backgroundGradient: { color: '#F3B07A', topOpacity: 0.36, bottomOpacity: 0.2 },
    surface: '#FFFFFF',
    raisedSurface: '#FFFFFF',
    inputBackground: '#F3F1EC',
    screenTrack: '#E7E5E4',
    selectionBorder: '#C9C3BD',
    border: '#E7E5E4',
    backdrop: 'rgba(28, 25, 23, 0.45)',
    textHeading: '#4E3629',
    textPrimary: '#1C1917',
    textSecondary: '#655E59',
    textOnTone: '#FFFFFF',
    primaryButton: '#524646',
    primaryButtonText: '#FFFFFF',
    primaryButtonIcon: 'rgba(255, 255, 255, 0.16)',
    tabBar: '#524646',
    restSegment: '#0F766E',
    tones: {
      neutral: { text: '#655E59', background: '#F3F1EC' },
      accent: { text: '#A84F00', background: '#FCEFE0' },
      info: { text: '#1D4ED8', background: '#EFF6FF' },
      success: { text: '#047857', background: '#ECFDF5' },
      warning: { text: '#B45309', background: '#FFFBEB' },
      danger: { text: '#BE123C', background: '#FFF1F2' },
    },
  },
  dark: {
    ...sharedColors,
    background: '#141210',
    backgroundGradient: { color: '#C86800', topOpacity: 0.28, bottomOpacity: 0.18 },
    surface: '#1F1C1A',
    raisedSurface: '#4A443F',
    inputBackground: '#2A2623',
    screenTrack: '#2A2623',
    selectionBorder: '#78716C',
    border: '#3F3A36',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    textHeading: '#E7E5E4',
    textPrimary: '#FAFAF9',
    textSecondary: '#A8A29E',
    textOnTone: '#1C1917',
    primaryButton: '#EA7600',
    primaryButtonText: '#1C1917',
    primaryButtonIcon: 'rgba(255, 255, 255, 0.24)',
    tabBar: '#322E2B',
    restSegment: '#2DD4BF',
    tones: {
      neutral: { text: '#A8A29E', background: '#2A2623' },
      accent: { text: '#FB9A3C', background: '#4C3014' },
      info: { text: '#93C5FD', background: '#202C48' },
      success: { text: '#34D399', background: '#193027' },
      warning: { text: '#FBBF24', background: '#3D2717' },
      danger: { text: '#FDA4AF', background: '#421C22' },
    },
  },
};
