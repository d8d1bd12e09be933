import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../../styles/colors';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';

const IDLE_PALETTE = {surface: 'scrim', content: 'onHeader'} as const;
const MAX_TEXT_SCALE = 1.4;
const RETRY_WIDTH = 60;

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
  const {t} = useTranslation();
  const colors = useColors();
  const {surface, content} = palette ?? IDLE_PALETTE;
  const textProps = {color: content, maxFontSizeMultiplier: MAX_TEXT_SCALE};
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
      {onRetry && (
        <Touchable style={[styles.retry, {borderColor: colors[content]}]} onPress={onRetry}>
          <Icon icon={faRotateRight} color={content} />
          <AppText variant="tab" color={content}>
            {t('call.retry')}
          </AppText>
        </Touchable>
      )}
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
  plateWithRetry: {paddingRight: RETRY_WIDTH + 2 * SPACING.sm},
  texts: {flex: 1},
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  subtitle: {flexShrink: 1},
  retry: {
    position: 'absolute',
    right: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: RETRY_WIDTH,
    height: 56,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

export default CallPlate;
