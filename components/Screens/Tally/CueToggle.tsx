import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';

interface CueToggleProps {
  icon: IconDefinition;
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** A key in the header that is lit while its option is on. */
const CueToggle = ({icon, label, isOn, onPress}: CueToggleProps) => {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'onHeader';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={styles.target}
      onPress={onPress}>
      <View style={[styles.key, isOn && styles.activeKey]}>
        <Icon icon={icon} color={color} />
        <AppText variant="tab" color={color} style={!isOn && styles.inactiveLabel}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center', paddingHorizontal: 2},
  key: {
    alignItems: 'center',
    minWidth: 60,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: 2,
    borderRadius: RADIUS.control,
  },
  activeKey: {backgroundColor: colors.accentSurface},
  inactiveLabel: {textDecorationLine: 'line-through'},
}));

export default CueToggle;
