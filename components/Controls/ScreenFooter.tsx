import {useRef, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

interface ScreenFooterProps {
  isBesideContent: boolean;
  maxContentWidth?: number;
  children: ReactNode;
}

/** Scrolls when notices or large text overflow it, and keeps its last child, the main action, in view. */
const ScreenFooter = ({isBesideContent, maxContentWidth, children}: ScreenFooterProps) => {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({animated: false});
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={[styles.footer, isBesideContent ? styles.sideFooter : styles.bottomFooter]}
      contentContainerStyle={[
        styles.content,
        {maxWidth: maxContentWidth},
        isBesideContent && styles.sideContent,
      ]}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}>
      {children}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  footer: {flexGrow: 0, flexShrink: 0, borderColor: colors.divider},
  bottomFooter: {maxHeight: '80%', borderTopWidth: 1},
  sideFooter: {width: '38%', borderLeftWidth: 1},
  content: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // In the bottom footer, Yoga would expand a growing child to `maxHeight`.
  sideContent: {flexGrow: 1, justifyContent: 'flex-end'},
}));

export default ScreenFooter;
