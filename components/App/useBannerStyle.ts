import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ColorName} from '../../styles/colors';
import {SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';

/** A row that spans the screen and keeps its content inside the safe area. */
export function useBannerStyle(surface: ColorName): StyleProp<ViewStyle> {
  const {left, right} = useSafeAreaInsets();
  const backgroundColor = useColors()[surface];
  return [
    styles.banner,
    {backgroundColor, paddingLeft: left + SPACING.lg, paddingRight: right + SPACING.lg},
  ];
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
