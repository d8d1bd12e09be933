import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Spinner from './Spinner';
import {TONE_COLORS} from './tones';
import Touchable from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {
  info: faCircleInfo,
  success: faCircleCheck,
  warning: faTriangleExclamation,
  error: faCircleExclamation,
};

export interface NoticeAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone: keyof typeof ICONS;
  title?: string;
  message?: string;
  actions?: NoticeAction[];
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  onDismiss?(): void;
}

const Notice = ({tone, title, message, actions = [], isBusy, onDismiss}: NoticeProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {content, surface} = TONE_COLORS[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View
      role={tone === 'warning' || tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: colors[surface]}]}>
      <View style={styles.summary}>
        {isBusy ? (
          <Spinner color={content} />
        ) : (
          <Icon icon={ICONS[tone]} color={content} size={20} />
        )}
        <View style={styles.texts}>
          {title ? (
            <AppText variant="label" color={content}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
        {onDismiss && (
          <IconButton
            icon={faXmark}
            label={t('common.dismiss')}
            color={content}
            style={styles.dismissButton}
            onPress={onDismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({label, onPress}) => (
            <Touchable
              key={label}
              style={[styles.action, {borderColor: colors[content]}]}
              onPress={() => onPress()}>
              <AppText variant="label" color={content}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.panel},
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  texts: {flex: 1},
  dismissButton: {margin: -SPACING.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

export default Notice;
