import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {OPACITY, RADIUS, SIZES, SPACING} from '../../../styles/metrics';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {useActiveSwitcher, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import ErrorNotice from '../../Controls/ErrorNotice';
import {useIsSwitcherConnected} from './useIsSwitcherConnected';

/**
 * Cut and Auto. They use gesture-handler's button, which takes a tap while another finger holds a
 * call chip. React Native's own sends every further finger to the first finger's view.
 */
const TransitionKeys = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {store, runCommand, dismissError} = useServices().switcherControl;
  const errorCode = useStore(store, state => state.errorCode);
  const isConnected = useIsSwitcherConnected();
  const isRunning = useActiveSwitcher(({snapshot}) => snapshot.transition?.isRunning ?? false);
  return (
    <>
      <ErrorNotice errorCode={errorCode} onDismiss={dismissError} />
      {!isConnected && (
        <AppText variant="caption" color="textMuted">
          {t('switcher.notConnected')}
        </AppText>
      )}
      <View style={styles.keys}>
        {(['cut', 'auto'] as const).map(type => {
          const isLit = type === 'auto' && isRunning;
          return (
            <Touchable
              key={type}
              accessible
              role="button"
              accessibilityLabel={t(`switcher.keys.${type}`)}
              accessibilityState={{disabled: !isConnected, busy: isLit}}
              aria-disabled={!isConnected}
              disabled={!isConnected}
              underlayColor={colors.primaryPressed}
              activeUnderlayOpacity={1}
              style={[styles.key, isLit && styles.litKey, !isConnected && styles.disabledKey]}
              onPress={() => runCommand({type})}>
              <AppText variant="title" color="onPrimary">
                {t(`switcher.keys.${type}`)}
              </AppText>
              {isLit && (
                <AppText variant="tab" color="onProgram">
                  {t('switcher.transitionRunning')}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  keys: {flexDirection: 'row', gap: SPACING.md},
  key: {
    flex: 1,
    height: SIZES.primaryTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
  litKey: {backgroundColor: colors.program},
  // Not `defaultOpacity`: without an `activeOpacity`, the native button ignores its return to 1.
  disabledKey: {opacity: OPACITY.disabled},
}));

export default TransitionKeys;
