import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {MAX_TEXT_SCALE} from '../../styles/typography';
import AppText from './AppText';
import Icon from './Icon';
import {TONE_COLORS, type Tone} from './tones';

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconDefinition;
}

const Chip = ({label, tone, icon}: ChipProps) => {
  const {content, surface} = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, {backgroundColor: useColors()[surface]}]}>
      {icon && <Icon icon={icon} color={content} size={12} />}
      <AppText
        variant="caption"
        color={content}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  label: {flexShrink: 1},
});

export default Chip;
