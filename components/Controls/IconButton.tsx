import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../styles/colors';
import Icon from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconDefinition;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

const IconButton = ({icon, label, color = 'accent', style, ...props}: IconButtonProps) => (
  <Touchable aria-label={label} {...props} style={[styles.button, style]}>
    <Icon icon={icon} color={color} size={20} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default IconButton;
