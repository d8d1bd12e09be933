import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {MAX_TEXT_SCALE} from '../../styles/typography';
import AppText from '../Controls/AppText';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Navy in both palettes, so the status bar's content is always light. */
const Header = ({title, subtitle, leading, trailing}: HeaderProps) => {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <View style={styles.bar}>
        {leading}
        <View style={[styles.title, !leading && styles.titleAtEdge]}>
          <AppText
            role="heading"
            variant="heading"
            color="onHeader"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.header},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs},
  titleAtEdge: {paddingLeft: SPACING.md},
}));

export default Header;
