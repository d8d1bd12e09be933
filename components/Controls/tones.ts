import type {ColorName} from '../../styles/colors';

/** Success is blue and errors are rust, because green and red mean preview and program. */
export const TONE_COLORS = {
  neutral: {content: 'textMuted', surface: 'control'},
  info: {content: 'accent', surface: 'accentSurface'},
  success: {content: 'accent', surface: 'accentSurface'},
  warning: {content: 'warning', surface: 'warningSurface'},
  error: {content: 'danger', surface: 'dangerSurface'},
  onAir: {content: 'onProgram', surface: 'program'},
} satisfies Record<string, {content: ColorName; surface: ColorName}>;

export type Tone = keyof typeof TONE_COLORS;
