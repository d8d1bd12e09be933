import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import {TYPOGRAPHY} from '../../../styles/typography';
import type {TallyLight} from '../../../types/lights';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import LongPressArea from '../../Controls/LongPressArea';
import {useCallLight, useCallProgress} from './useLightCall';

const RING_SIZE = 104;
/** Fits the longest status text, so that a result does not push other chips aside. */
const MIN_WIDTH = 140;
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
  return (
    <LongPressArea
      isInScrollView
      label={t('call.action', {name: light.name})}
      hint={title}
      ringSize={RING_SIZE}
      style={[styles.chip, {backgroundColor: colors[surface], borderColor: colors.outline}]}
      onLongPress={() => callLight(light.id)}>
      <View aria-hidden style={[styles.content, !title && styles.idleContent]}>
        <View style={styles.nameRow}>
          <Icon icon={icon} color={content} size={16} />
          <AppText variant="label" color={content} style={styles.name}>
            {light.name}
          </AppText>
        </View>
        {title ? (
          <AppText variant="tab" color={content}>
            {title}
          </AppText>
        ) : null}
      </View>
    </LongPressArea>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_WIDTH,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: SIZES.touchTarget / 2,
  },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    pointerEvents: 'none',
  },
  // Reserves the height of the status line.
  idleContent: {paddingVertical: SPACING.xs + TYPOGRAPHY.tab.lineHeight / 2},
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  name: {flexShrink: 1},
});

export default LightCallChip;
