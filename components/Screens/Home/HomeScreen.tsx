import Screen from '../../Controls/Screen';
import OpenPageNotice from '../../Modals/KeyCapture/OpenPageNotice';
import DeviceNotices from '../Devices/DeviceNotices';
import DestinationSection from './DestinationSection';
import DeviceSection from './DeviceSection';
import EncoderWarnings from './EncoderWarnings';
import StreamButton from './StreamButton';
import StreamStatusPanel from './StreamStatusPanel';

const HomeScreen = () => (
  <Screen footer={<StreamButton isLarge />}>
    <DeviceNotices />
    <EncoderWarnings />
    <StreamStatusPanel />
    <OpenPageNotice />
    <DeviceSection />
    <DestinationSection />
  </Screen>
);

export default HomeScreen;
