import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';
import {MAX_TEXT_SCALE, TYPOGRAPHY, type TextVariant} from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Limits the system's text scale for sizes that are already large, or that sit in a fixed bar. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  key: 1.3,
  tab: 1.2,
};

const AppText = ({variant = 'body', color = 'text', style, ...props}: AppTextProps) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_TEXT_SCALE.default}
      {...props}
      style={[styles[variant], {color: colors[color]}, style]}
    />
  );
};

const styles = StyleSheet.create(TYPOGRAPHY);

export default AppText;
