import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content, so that nothing moves or covers it. */
  footer?: ReactNode;
  /** False when `children` fill the screen and scroll by themselves. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
}

const Screen = ({children, footer, isScrollable = true, isFullWidth}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const contentStyle = [styles.content, !isFullWidth && styles.readableWidth];
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom},
      ]}>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={styles.footerBar}>
          <View style={[contentStyle, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
  readableWidth: {maxWidth: SIZES.maxContentWidth},
  footerBar: {borderTopWidth: 1, borderTopColor: colors.divider},
  footer: {paddingVertical: SPACING.md, gap: SPACING.sm},
}));

export default Screen;
