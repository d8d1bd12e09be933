import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import Row from './Row';
import Touchable from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, since the platform's own is below the minimum target size. */
const SwitchRow = ({isOn, disabled, onChange, ...rowProps}: SwitchRowProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!isOn)}>
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    marginHorizontal: SPACING.md,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.onPrimary},
}));

export default SwitchRow;
