import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {useFocusEffect} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectLightForInput} from '../../../lib/Services/lights/lightSelection';
import {SIZES, SPACING} from '../../../styles/metrics';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import LongPressArea from '../../Controls/LongPressArea';
import CallPlate from './CallPlate';
import CallStatus from './CallStatus';
import IncomingCallFrame from './IncomingCallFrame';
import LeaveFullScreenSlider from './LeaveFullScreenSlider';
import LightKeys from './LightKeys';
import NoLightSheet from './NoLightSheet';
import TallyBackground from './TallyBackground';
import TallyInputKey from './TallyInputKey';
import TallyLabel from './TallyLabel';
import UnknownTallyHint from './UnknownTallyHint';
import {useCallLight} from './useLightCall';

const RING_SIZE = 148;
/** The input key at the largest text size, and the state word. */
const MIN_TALLY_HEIGHT = 108;
const MIN_STACKED_HEIGHT = 440;
const MIN_SIDE_BY_SIDE_WIDTH = 520;

interface TallyAreaProps {
  /** Leaves out the controls that a touch in a pocket could operate. */
  isFullScreen?: boolean;
}

const TallyArea = ({isFullScreen = false}: TallyAreaProps) => {
  const {t} = useTranslation();
  const {acquireWakeLock, lightReachability} = useServices();
  const callLight = useCallLight();
  const insets = useSafeAreaInsets();
  const light = selectLightForInput(
    useRecords(records => records.lights),
    usePreference('lightIdByInput'),
    usePreference('tallyInputId'),
  );
  const [isShortAndWide, setIsShortAndWide] = useState(false);
  const [isOfferingLight, setIsOfferingLight] = useState(false);
  useFocusEffect(acquireWakeLock);
  useFocusEffect(lightReachability.startProbing);

  const isSideBySide = isShortAndWide && !isFullScreen;
  const marginBottom = isFullScreen ? insets.bottom : 0;
  const content = (
    <View
      style={[
        styles.content,
        isSideBySide && styles.sideBySideContent,
        {marginLeft: insets.left, marginRight: insets.right, marginBottom},
      ]}>
      <View style={styles.tally}>
        <TallyInputKey isReadOnly={isFullScreen} />
        <TallyLabel />
        <UnknownTallyHint hasControls={!isFullScreen} />
      </View>
      <View style={[styles.controls, isSideBySide && styles.sideControls]}>
        {light && <CallStatus light={light} />}
        {!light && !isFullScreen && (
          <CallPlate icon={faHandPointer} title={t('call.hint')} subtitle={t('call.noLight')} />
        )}
        {isFullScreen ? <LeaveFullScreenSlider /> : <LightKeys selectedLightId={light?.id} />}
      </View>
    </View>
  );

  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        setIsShortAndWide(
          layout.height < MIN_STACKED_HEIGHT && layout.width >= MIN_SIDE_BY_SIDE_WIDTH,
        )
      }>
      <TallyBackground />
      <IncomingCallFrame />
      {light || !isFullScreen ? (
        <LongPressArea
          label={light ? t('call.action', {name: light.name}) : t('call.noLightAction')}
          ringSize={RING_SIZE}
          style={styles.area}
          onLongPress={() => (light ? callLight(light.id) : setIsOfferingLight(true))}>
          {content}
        </LongPressArea>
      ) : (
        content
      )}
      {isOfferingLight && <NoLightSheet onClose={() => setIsOfferingLight(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, gap: SPACING.md, padding: SPACING.md, pointerEvents: 'box-none'},
  sideBySideContent: {flexDirection: 'row'},
  tally: {flex: 1, minHeight: MIN_TALLY_HEIGHT, gap: SPACING.sm, pointerEvents: 'box-none'},
  controls: {
    flexShrink: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    pointerEvents: 'box-none',
  },
  sideControls: {alignSelf: 'stretch', width: 290},
});

export default TallyArea;
