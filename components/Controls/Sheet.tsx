import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface SheetProps {
  title: string;
  message?: string;
  /**
   * A question is centred, away from the footer button that opened it, so that a double tap
   * cannot answer it.
   */
  position?: 'bottom' | 'center';
  children: ReactNode;
  onClose(): void;
}

/** A modal panel that is shown while it is mounted. Text entry belongs in a `FormScreen`. */
const Sheet = ({title, message, position = 'bottom', children, onClose}: SheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View
        style={[
          styles.backdrop,
          styles[position],
          {paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.sm},
        ]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.panel}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            {message ? <AppText color="textMuted">{message}</AppText> : null}
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.scrim,
  },
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.background,
  },
  header: {flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs},
  title: {flex: 1, padding: SPACING.md},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: 0},
}));

export default Sheet;
