import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';

interface IconProps {
  icon: IconDefinition;
  color?: ColorName;
  size?: number;
}

const Icon = ({icon, color = 'textMuted', size = 18}: IconProps) => (
  <View aria-hidden>
    <FontAwesomeIcon icon={icon} color={useColors()[color]} size={size} />
  </View>
);

export default memo(Icon);
