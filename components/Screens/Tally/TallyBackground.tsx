import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useStore} from 'zustand';
import {useColors} from '../../../styles/theme';
import {useServices} from '../../App/servicesContext';
import {TALLY_COLORS} from './tallyColors';

/** Fills its parent with the tally colour, or with stripes while the state is unknown. */
const TallyBackground = () => {
  const colors = useColors();
  const patternId = useId();
  const tallyState = useStore(useServices().tallyStatus, status => status.tallyState);
  const backgroundColor = colors[TALLY_COLORS[tallyState].surface];
  return (
    <View aria-hidden testID="tally-color" style={[StyleSheet.absoluteFill, {backgroundColor}]}>
      {tallyState === 'unknown' && (
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={80} height={80} patternUnits="userSpaceOnUse">
              <Path d="M0 0H40L0 40ZM80 0V40L40 80H0Z" fill={colors.tallyUnknownStripe} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </View>
  );
};

export default TallyBackground;
