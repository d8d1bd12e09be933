import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getInputName, isCameraInput} from '../../../lib/Helpers/switcherSnapshot';
import {SIZES, SPACING} from '../../../styles/metrics';
import type {SwitcherInput} from '../../../types/switcher';
import {useActiveSwitcher, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Section from '../../Controls/Section';
import PanelKey from './PanelKey';
import {useIsSwitcherConnected} from './useIsSwitcherConnected';

const MIN_COLUMN_COUNT = 4;
const CAMERA_KEY_HEIGHT = 64;
/** Leaves part of a further key visible on common phones, which shows that the row scrolls. */
const SCROLLING_CAMERA_KEY_WIDTH = 76;

const BUSES = {
  program: {selectedField: 'programInputId', commandType: 'setProgramInput'},
  preview: {selectedField: 'previewInputId', commandType: 'setPreviewInput'},
} as const;

interface InputBusProps {
  bus: keyof typeof BUSES;
}

interface InputKeyProps extends InputBusProps {
  input: SwitcherInput;
}

const InputKey = memo(({bus, input}: InputKeyProps) => {
  const {t} = useTranslation();
  const {runCommand} = useServices().switcherControl;
  const {selectedField, commandType} = BUSES[bus];
  const isSelected = useActiveSwitcher(({snapshot}) => snapshot[selectedField] === input.id);
  const isCamera = isCameraInput(input);
  const name = getInputName(input);
  const idleLegend = isCamera ? String(input.id) : undefined;
  return (
    <PanelKey
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      label={isCamera ? name : input.shortName.trim() || name}
      legend={isSelected ? t(`switcher.legends.${bus}`) : idleLegend}
      lamp={isSelected ? bus : 'unlit'}
      style={isCamera && styles.cameraKey}
      disabled={!useIsSwitcherConnected()}
      onPress={() => runCommand({type: commandType, inputId: input.id})}
    />
  );
});

interface KeyRowsProps extends InputBusProps {
  rows: SwitcherInput[][];
  minKeyWidth: number;
}

const KeyRows = ({bus, rows, minKeyWidth}: KeyRowsProps) => (
  <ScrollView
    horizontal
    tabIndex={0}
    alwaysBounceHorizontal={false}
    contentContainerStyle={[styles.rows, {minWidth: rows[0].length * (minKeyWidth + SPACING.xs)}]}>
    {rows
      .filter(row => row.length > 0)
      .map(row => (
        <View key={row[0].id} style={styles.row}>
          {row.map(input => (
            <InputKey key={input.id} bus={bus} input={input} />
          ))}
        </View>
      ))}
  </ScrollView>
);

/** Names the lit key, which can be scrolled out of view. */
const SelectedInputName = ({bus}: InputBusProps) => {
  const input = useActiveSwitcher(({snapshot}) =>
    snapshot.inputs.find(({id}) => id === snapshot[BUSES[bus].selectedField]),
  );
  return (
    input && (
      <AppText variant="key" numberOfLines={1} style={styles.selectedName}>
        {getInputName(input)}
      </AppText>
    )
  );
};

/** At most two rows of cameras, which scroll sideways, so both buses stay in view with 40 inputs. */
const InputBus = ({bus}: InputBusProps) => {
  const {t} = useTranslation();
  const inputs = useActiveSwitcher(device => device.knownInputs);
  const cameras = inputs.filter(isCameraInput);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(cameras.length / 2));
  const title = t(`switcher.buses.${bus}`);
  return (
    <Section
      title={title}
      status={columnCount > MIN_COLUMN_COUNT && <SelectedInputName bus={bus} />}
      layout="plain">
      {inputs.length === 0 ? (
        <AppText variant="caption" color="textMuted">
          {t('switcher.noInputs')}
        </AppText>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.bus}>
          <KeyRows
            bus={bus}
            rows={[cameras.slice(0, columnCount), cameras.slice(columnCount)]}
            minKeyWidth={
              columnCount > MIN_COLUMN_COUNT ? SCROLLING_CAMERA_KEY_WIDTH : SIZES.touchTarget
            }
          />
          <KeyRows
            bus={bus}
            rows={[inputs.filter(input => !isCameraInput(input))]}
            minKeyWidth={SIZES.touchTarget}
          />
        </View>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  bus: {gap: SPACING.xs},
  selectedName: {flex: 1, textAlign: 'right'},
  rows: {flexDirection: 'column', gap: SPACING.xs, width: '100%'},
  row: {flexDirection: 'row', gap: SPACING.xs},
  cameraKey: {minHeight: CAMERA_KEY_HEIGHT},
});

export default InputBus;
