import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {useActiveSwitcher} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';
import Screen from '../../Controls/Screen';
import DeviceNotices from '../Devices/DeviceNotices';
import DevicePickerButton from './DevicePickerButton';
import InputBus from './InputBus';
import KeyerKeys from './KeyerKeys';
import LightCallChips from './LightCallChips';
import RecordPanel from './RecordPanel';
import StreamPanel from './StreamPanel';
import TransitionKeys from './TransitionKeys';
import TransitionSettings from './TransitionSettings';

const SwitcherScreen = () => {
  const {t} = useTranslation();
  const isWebPresenter = useActiveSwitcher(({switcher}) => switcher?.protocol === 'webPresenter');

  if (isWebPresenter) {
    return (
      <Screen>
        <DeviceNotices />
        <DevicePickerButton />
        <Notice tone="info" message={t('switcher.noSwitching')} />
        <StreamPanel />
        <LightCallChips />
      </Screen>
    );
  }

  return (
    <Screen isFullWidth footer={<TransitionKeys />}>
      <DeviceNotices />
      <View style={styles.columns}>
        <View style={[styles.column, styles.mainColumn]}>
          <DevicePickerButton />
          <InputBus bus="program" />
          <InputBus bus="preview" />
          <LightCallChips />
        </View>
        <View style={styles.column}>
          <TransitionSettings />
          <KeyerKeys />
          <RecordPanel />
          <StreamPanel />
        </View>
      </View>
    </Screen>
  );
};

// The columns stand side by side where both flex bases fit, and wrap on a phone.
const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: SPACING.lg},
  mainColumn: {flexGrow: 3, flexBasis: 380},
});

export default SwitcherScreen;
