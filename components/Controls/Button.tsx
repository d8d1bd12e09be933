import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {RADIUS, SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable, {type TouchableProps} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  variant?: ButtonVariant;
  isLarge?: boolean;
  icon?: IconDefinition;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const Button = ({
  label,
  detail,
  variant = 'primary',
  isLarge,
  icon,
  isBusy,
  style,
  ...props
}: ButtonProps) => {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={detail ? `${label} ${detail}` : label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}>
      <View style={styles.firstLine}>
        {isBusy ? (
          <Spinner color={color} />
        ) : (
          icon && <Icon icon={icon} color={color} size={isLarge ? 22 : 18} />
        )}
        <AppText variant={isLarge ? 'title' : 'label'} color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="caption" color={color} style={styles.label}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  large: {minHeight: SIZES.primaryTarget},
  firstLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.control},
  danger: {backgroundColor: colors.dangerSurface},
  text: {paddingHorizontal: SPACING.md},
  label: {flexShrink: 1, textAlign: 'center'},
}));

export default Button;
