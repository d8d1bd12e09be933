import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  /** Shown below the subtitle, for example a chip. */
  children?: ReactNode;
  /** A separate control beside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

const Row = ({title, subtitle, icon, children, trailing, isSelected, ...props}: RowProps) => {
  const styles = useStyles();
  const isRadio = isSelected !== undefined;
  const content = (
    <>
      {isRadio && <View style={[styles.radio, isSelected && styles.selectedRadio]} />}
      {icon && <Icon icon={icon} color="accent" size={20} />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
  const mainStyle = [styles.main, Boolean(trailing) && styles.mainBeforeTrailing];
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          style={mainStyle}
          {...props}>
          {content}
          {!isRadio && !trailing && <Icon icon={faChevronRight} size={14} />}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // With large text, a trailing button wraps below `main`.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minWidth: '55%',
    minHeight: SIZES.touchTarget + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainBeforeTrailing: {paddingRight: SPACING.xs},
  texts: {flex: 1, gap: 2},
  trailing: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs},
  radio: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedRadio: {borderWidth: 7, borderColor: colors.accent},
}));

export default Row;
