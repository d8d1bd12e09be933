import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../styles/colors';

interface LogoProps {
  size: number;
}

/** The mark of `assets/logo.svg`. It is the same in both palettes. */
const Logo = ({size}: LogoProps) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={20} fill={LIGHT_COLORS.brand} />
      <Rect x={18} y={22} width={28} height={20} rx={4} fill={LIGHT_COLORS.program} />
      <Rect x={50} y={22} width={28} height={20} rx={4} fill={LIGHT_COLORS.preview} />
      <Rect x={38} y={46} width={20} height={30} rx={4} fill={LIGHT_COLORS.onHeader} />
    </Svg>
  </View>
);

export default Logo;
