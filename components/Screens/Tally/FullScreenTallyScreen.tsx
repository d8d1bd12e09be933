import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../../styles/theme';
import {renderWithBanners} from '../../App/screenLayout';
import TallyArea from './TallyArea';

const FullScreenTallyScreen = () => {
  const styles = useStyles();
  return (
    <View style={[styles.screen, {paddingTop: useSafeAreaInsets().top}]}>
      {renderWithBanners({children: <TallyArea isFullScreen />})}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.header},
}));

export default FullScreenTallyScreen;
