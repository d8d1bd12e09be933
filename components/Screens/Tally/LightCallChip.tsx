import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import type {TallyLight} from '../../../types/lights';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import LongPressArea from '../../Controls/LongPressArea';
import {useCallLight, useCallProgress} from './useLightCall';

const RING_SIZE = 104;
const BASE_WIDTH = 52;
const MEAN_CHARACTER_WIDTH = 8.5;
const IDLE_PALETTE = {surface: 'surface', content: 'text'} as const;

interface LightCallChipProps {
  light: TallyLight;
}

/** Rounded, so that it is not mistaken for a program or preview key. */
const LightCallChip = ({light}: LightCallChipProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const callLight = useCallLight();
  const {title, icon, palette} = useCallProgress(light);
  const {surface, content} = palette ?? IDLE_PALETTE;
  // Independent of the status text, so that a result does not push other chips aside.
  const width = BASE_WIDTH + light.name.length * MEAN_CHARACTER_WIDTH;
  return (
    <LongPressArea
      isInScrollView
      label={t('call.action', {name: light.name})}
      hint={title}
      ringSize={RING_SIZE}
      style={[styles.chip, {width, backgroundColor: colors[surface], borderColor: colors.outline}]}
      onLongPress={() => callLight(light.id)}>
      <View aria-hidden style={styles.content}>
        <Icon icon={icon} color={content} size={16} />
        <View style={styles.texts}>
          <AppText variant="label" color={content}>
            {light.name}
          </AppText>
          {title ? (
            <AppText variant="tab" color={content}>
              {title}
            </AppText>
          ) : null}
        </View>
      </View>
    </LongPressArea>
  );
};

const styles = StyleSheet.create({
  chip: {minWidth: 140, maxWidth: '100%', borderWidth: 1, borderRadius: SIZES.touchTarget / 2},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  texts: {flex: 1},
});

export default LightCallChip;
