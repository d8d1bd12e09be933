import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {UnknownTallyCause} from '../../../lib/Services/tally/tallyStatus';
import {SIZES, SPACING} from '../../../styles/metrics';
import {MAX_TEXT_SCALE} from '../../../styles/typography';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';

const DEVICE_CHOICE_CAUSES: UnknownTallyCause[] = ['noSwitcher', 'encoderOnly', 'otherDevice'];

interface UnknownTallyHintProps {
  hasControls: boolean;
}

/** Says why the tally is unknown, and what to do about it. */
const UnknownTallyHint = ({hasControls}: UnknownTallyHintProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {localNetworkProblem, tallyStatus} = useServices();
  const unknownCause = useStore(tallyStatus, status => status.unknownCause);
  const hasNetworkProblem = useStore(localNetworkProblem, Boolean);
  if (!unknownCause) {
    return null;
  }
  if (hasControls && hasNetworkProblem) {
    return (
      <ScrollView style={styles.notice}>
        <LocalNetworkNotice />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.hint}>
        <AppText
          color="onTallyUnknown"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
          style={styles.text}>
          {t(`tally.unknownCause.${unknownCause}`)}
        </AppText>
      </View>
      {hasControls && DEVICE_CHOICE_CAUSES.includes(unknownCause) && (
        <Button
          label={t('devices.choose')}
          variant="secondary"
          style={styles.button}
          onPress={() => navigate('Devices')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: {flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: SIZES.maxDialogWidth},
  hint: {flexShrink: 1, overflow: 'hidden', paddingHorizontal: SPACING.sm, pointerEvents: 'none'},
  text: {textAlign: 'center'},
  button: {alignSelf: 'center'},
});

export default UnknownTallyHint;
