import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ColorName} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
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
  variant?: ButtonVariant;
  icon?: IconDefinition;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const Button = ({label, variant = 'primary', icon, isBusy, style, ...props}: ButtonProps) => {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.button, styles[variant], style]}>
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.control},
  danger: {backgroundColor: colors.dangerSurface},
  text: {paddingHorizontal: SPACING.md},
  label: {flexShrink: 1, textAlign: 'center'},
}));

export default Button;
