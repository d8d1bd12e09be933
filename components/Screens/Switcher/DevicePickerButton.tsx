import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {useActiveSwitcher} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Section from '../../Controls/Section';
import Touchable from '../../Controls/Touchable';
import ConnectionChip from '../Devices/ConnectionChip';

const DevicePickerButton = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const switcher = useActiveSwitcher(device => device.switcher);
  return (
    <Section>
      <Touchable style={styles.button} onPress={() => navigate('Devices')}>
        <View style={styles.texts}>
          <AppText variant="label" style={styles.name}>
            {switcher?.name ?? t('devices.choose')}
          </AppText>
          <ConnectionChip switcherId={switcher?.id} />
        </View>
        <Icon icon={faChevronRight} size={14} />
      </Touchable>
    </Section>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  name: {maxWidth: '100%'},
});

export default DevicePickerButton;
