/** Saturated red and green are reserved for program and preview, and are the same in both palettes. */
const SHARED_COLORS = {
  program: '#D40F1E',
  onProgram: '#FFFFFF',
  preview: '#17C653',
  onPreview: '#03200D',
  tallyOff: '#434A57',
  onTallyOff: '#FFFFFF',
  tallyUnknown: '#1B1230',
  tallyUnknownStripe: '#3D2A6B',
  onTallyUnknown: '#FFFFFF',
  call: '#FFC233',
  callFlash: '#FFFFFF',
  onCall: '#231800',
  brand: '#0F2257',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#ECEFF5',
  surface: '#FFFFFF',
  control: '#DCE2ED',
  divider: '#D5DBE7',
  outline: '#74809A',
  text: '#101828',
  textMuted: '#47536C',
  header: '#0F2257',
  onHeader: '#FFFFFF',
  primary: '#14296B',
  onPrimary: '#FFFFFF',
  accent: '#1D3F9E',
  accentSurface: '#DCE6FF',
  warning: '#6B4300',
  warningSurface: '#FFEBBD',
  danger: '#99301A',
  dangerSurface: '#FCE3DB',
  scrim: '#0A1024A6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#060B17',
  surface: '#111A2E',
  control: '#212E4B',
  divider: '#24314F',
  outline: '#6A7999',
  text: '#EEF2FA',
  textMuted: '#A5B2CC',
  header: '#0C1838',
  onHeader: '#FFFFFF',
  primary: '#3659C4',
  onPrimary: '#FFFFFF',
  accent: '#A3BBFF',
  accentSurface: '#17295A',
  warning: '#FFD37A',
  warningSurface: '#3A2A05',
  danger: '#FFAE99',
  dangerSurface: '#431D15',
  scrim: '#000000B8',
};
