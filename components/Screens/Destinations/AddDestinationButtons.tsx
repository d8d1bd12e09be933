import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../Controls/Button';
import InternetNotice from '../../Modals/ConnectPlatform/InternetNotice';
import {PLATFORM_ICONS} from '../../Modals/ConnectPlatform/platformIcons';
import {useHasInternet} from '../../Modals/ConnectPlatform/useHasInternet';

interface AddDestinationButtonsProps {
  onChosen?(): void;
}

const AddDestinationButtons = ({onChosen}: AddDestinationButtonsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasInternet = useHasInternet();
  return (
    <>
      <InternetNotice />
      {(['youtube', 'twitch'] as const).map(platform => (
        <Button
          key={platform}
          icon={PLATFORM_ICONS[platform]}
          label={t('platforms.connect', {platform: t(`platforms.names.${platform}`)})}
          disabled={!hasInternet}
          onPress={() => {
            onChosen?.();
            navigate('ConnectPlatform', {platform});
          }}
        />
      ))}
      <Button
        icon={faServer}
        label={t('destinations.addChoices.custom')}
        onPress={() => {
          onChosen?.();
          navigate('DestinationForm', {});
        }}
      />
    </>
  );
};

export default AddDestinationButtons;
