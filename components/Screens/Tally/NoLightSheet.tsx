import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePreference, useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Sheet from '../../Controls/Sheet';

interface NoLightSheetProps {
  onClose(): void;
}

const NoLightSheet = ({onClose}: NoLightSheetProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const inputId = usePreference('tallyInputId') ?? undefined;
  const hasLights = useRecords(records => records.lights.length > 0);
  const addLight = () => {
    onClose();
    navigate('Lights', {inputId});
  };
  return (
    <Sheet
      title={t('call.noLightTitle')}
      message={t(hasLights ? 'call.chooseOrAddLight' : 'call.addFirstLight')}
      onClose={onClose}>
      <Button label={t('call.addLight')} icon={faPlus} onPress={addLight} />
    </Sheet>
  );
};

export default NoLightSheet;
