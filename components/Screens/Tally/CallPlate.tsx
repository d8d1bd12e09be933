import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../../styles/colors';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import {MAX_TEXT_SCALE} from '../../../styles/typography';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import RetryKey, {RETRY_KEY_WIDTH} from './RetryKey';

const IDLE_PALETTE = {surface: 'scrim', content: 'onHeader'} as const;

interface CallPlateProps {
  icon: IconDefinition;
  title: string;
  subtitle: string;
  detail?: string;
  palette?: {surface: ColorName; content: ColorName} | null;
  /** Shown beside the subtitle. */
  children?: ReactNode;
  onRetry?(): void;
}

/** A press passes through the plate to the tally area, except on Retry. */
const CallPlate = ({icon, title, subtitle, detail, palette, children, onRetry}: CallPlateProps) => {
  const colors = useColors();
  const {surface, content} = palette ?? IDLE_PALETTE;
  const textProps = {color: content, maxFontSizeMultiplier: MAX_TEXT_SCALE.compact};
  return (
    <View style={styles.container}>
      <View
        accessible
        role="status"
        style={[
          styles.plate,
          onRetry && styles.plateWithRetry,
          {backgroundColor: colors[surface]},
        ]}>
        <Icon icon={icon} color={content} size={24} />
        <View style={styles.texts}>
          <AppText variant="heading" {...textProps}>
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText style={styles.subtitle} {...textProps}>
              {subtitle}
            </AppText>
            {children}
          </View>
          {detail ? (
            <AppText variant="caption" {...textProps}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {onRetry && <RetryKey color={content} style={styles.retry} onPress={onRetry} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexShrink: 1, justifyContent: 'center', pointerEvents: 'box-none'},
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 72,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  plateWithRetry: {paddingRight: RETRY_KEY_WIDTH + 2 * SPACING.sm},
  // Automatic margins centre the texts, but keep the title in view when the plate has to shrink.
  texts: {flex: 1, marginVertical: 'auto'},
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  subtitle: {flexShrink: 1},
  retry: {position: 'absolute', right: SPACING.sm},
});

export default CallPlate;
