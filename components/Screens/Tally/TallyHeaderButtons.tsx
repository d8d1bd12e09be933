import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {faMobileVibrate} from '@fortawesome/free-solid-svg-icons/faMobileVibrate';
import {faMobile} from '@fortawesome/free-solid-svg-icons/faMobile';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Preferences} from '../../../lib/Services/preferences';
import {usePreference} from '../../App/servicesContext';
import IconButton from '../../Controls/IconButton';
import CueToggle from './CueToggle';

interface TallyHeaderButtonsProps {
  onChange(changes: Partial<Preferences>): void;
}

const TallyHeaderButtons = ({onChange}: TallyHeaderButtonsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isSoundEnabled = usePreference('isSoundEnabled');
  const isVibrationEnabled = usePreference('isVibrationEnabled');
  return (
    <>
      <CueToggle
        icon={isSoundEnabled ? faVolumeHigh : faVolumeXmark}
        label={t('tally.sound')}
        isOn={isSoundEnabled}
        onPress={() => onChange({isSoundEnabled: !isSoundEnabled})}
      />
      <CueToggle
        icon={isVibrationEnabled ? faMobileVibrate : faMobile}
        label={t('tally.vibration')}
        isOn={isVibrationEnabled}
        onPress={() => onChange({isVibrationEnabled: !isVibrationEnabled})}
      />
      <IconButton
        icon={faExpand}
        label={t('tally.fullScreen')}
        color="onHeader"
        onPress={() => navigate('FullScreenTally')}
      />
      <IconButton
        icon={faSliders}
        label={t('screens.TallyOptions')}
        color="onHeader"
        onPress={() => navigate('TallyOptions')}
      />
    </>
  );
};

export default TallyHeaderButtons;
