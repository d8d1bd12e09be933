import Screen from '../../Controls/Screen';
import OpenPageNotice from '../../Modals/KeyCapture/OpenPageNotice';
import DeviceNotices from '../Devices/DeviceNotices';
import BroadcastSection from './BroadcastSection';
import DestinationSection from './DestinationSection';
import DeviceSection from './DeviceSection';
import EncoderWarnings from './EncoderWarnings';
import PlatformNotices from './PlatformNotices';
import StreamButton from './StreamButton';
import StreamStatusPanel from './StreamStatusPanel';
import {useStreamDisplayState} from './useStreamState';

const HomeScreen = () => (
  <Screen footer={<StreamButton isLarge />} scrollResetKey={useStreamDisplayState()}>
    <DeviceNotices />
    <EncoderWarnings />
    <PlatformNotices />
    <StreamStatusPanel />
    <OpenPageNotice />
    <DeviceSection />
    <BroadcastSection />
    <DestinationSection />
  </Screen>
);

export default HomeScreen;
