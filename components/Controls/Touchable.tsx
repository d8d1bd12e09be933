import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {OPACITY, SIZES} from '../../styles/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the minimum target size, and the pressed and disabled looks. */
const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});

export default Touchable;
