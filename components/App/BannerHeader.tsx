import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Header from './Header';
import IncomingCallBanner from './IncomingCallBanner';
import StreamWarningBanner from './StreamWarningBanner';

interface BannerHeaderProps {
  title?: string;
}

/**
 * A header whose title the banners cover. On the Switcher screen, a banner in the layout would
 * move a program key under a finger that aims at a preview key.
 */
const BannerHeader = ({title}: BannerHeaderProps) => (
  <>
    <Header title={title} />
    <View style={[styles.overlay, {top: useSafeAreaInsets().top}]}>
      <IncomingCallBanner />
      <StreamWarningBanner />
    </View>
  </>
);

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: 0, right: 0},
});

export default BannerHeader;
