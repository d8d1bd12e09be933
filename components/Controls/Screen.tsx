import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useCallback, useContext, useEffect, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import ScreenFooter from './ScreenFooter';
import {ScrollToViewContext} from './useScrollIntoView';

const LANDSCAPE_PHONE = {minWidth: 560, maxHeight: 500};

interface ScreenProps {
  children: ReactNode;
  /** Pinned below the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
  /** False when `children` fill the screen and scroll by themselves. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
  /** The content scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

const Screen = ({
  children,
  footer,
  isScrollable = true,
  isFullWidth,
  scrollResetKey,
}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({y: top - SPACING.lg, animated: false}),
      );
    }
  }, []);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);

  const isLandscapePhone = width >= LANDSCAPE_PHONE.minWidth && height <= LANDSCAPE_PHONE.maxHeight;
  const maxWidth = isFullWidth ? undefined : SIZES.maxContentWidth;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        isLandscapePhone && styles.landscapeScreen,
        {paddingLeft: insets.left, paddingRight: insets.right, paddingBottom},
      ]}>
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            <View ref={contentRef} collapsable={false} style={[styles.content, {maxWidth}]}>
              <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <ScreenFooter isBesideContent={isLandscapePhone} maxContentWidth={maxWidth}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  landscapeScreen: {flexDirection: 'row'},
  body: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
}));

export default Screen;
