import {faTwitch} from '@fortawesome/free-brands-svg-icons/faTwitch';
import {faYoutube} from '@fortawesome/free-brands-svg-icons/faYoutube';
import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../Controls/Button';

const CHOICES = [
  {name: 'youtube', icon: faYoutube},
  {name: 'twitch', icon: faTwitch},
  {name: 'custom', icon: faServer},
] as const;

interface AddDestinationButtonsProps {
  onChosen?(): void;
}

const AddDestinationButtons = ({onChosen}: AddDestinationButtonsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return CHOICES.map(({name, icon}) => (
    <Button
      key={name}
      icon={icon}
      label={t(`destinations.addChoices.${name}`)}
      onPress={() => {
        onChosen?.();
        if (name === 'custom') {
          navigate('DestinationForm', {});
        } else {
          navigate('ConnectPlatform', {platform: name});
        }
      }}
    />
  ));
};

export default AddDestinationButtons;
