import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useAppColorScheme, useColors} from '../../styles/theme';
import {FONTS} from '../../styles/typography';

// Each weight is its own family. A `fontWeight` would make Android fall back to the system font.
const REGULAR_FONT = {fontFamily: FONTS.regular, fontWeight: 'normal'} as const;
const BOLD_FONT = {fontFamily: FONTS.bold, fontWeight: 'normal'} as const;

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.warning,
      },
      fonts: {regular: REGULAR_FONT, medium: BOLD_FONT, bold: BOLD_FONT, heavy: BOLD_FONT},
    }),
    [colors, colorScheme],
  );
}
