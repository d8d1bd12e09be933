import {View} from 'react-native';
import {createThemedStyles} from '../../styles/theme';
import Logo from '../Controls/Logo';

/** Continues the native launch screen while the stored data loads. */
const LaunchScreen = () => (
  <View style={useStyles().screen}>
    <Logo size={120} />
  </View>
);

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand},
}));

export default LaunchScreen;
