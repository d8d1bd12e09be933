import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getInputName, isCameraInput} from '../../../lib/Helpers/switcherSnapshot';
import {useActiveSwitcher, usePreference, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import Sheet from '../../Controls/Sheet';
import {useAsyncAction} from '../../Controls/useAsyncAction';

interface InputSheetProps {
  onClose(): void;
}

const InputSheet = ({onClose}: InputSheetProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {updatePreferences} = useServices().preferences;
  const inputs = useActiveSwitcher(device => device.knownInputs);
  const selectedInputId = usePreference('tallyInputId');
  const {runAction, errorCode} = useAsyncAction();

  const sortedInputs = [
    ...inputs.filter(isCameraInput),
    ...inputs.filter(input => !isCameraInput(input)),
  ];
  const options = [
    {tallyInputId: null, title: t('tally.noInput')},
    ...sortedInputs.map(input => ({tallyInputId: input.id, title: getInputName(input)})),
  ];
  const openDevices = () => {
    onClose();
    navigate('Devices');
  };

  return (
    <Sheet
      title={t('tally.chooseInput')}
      message={inputs.length === 0 ? t('tally.noInputsKnown') : undefined}
      onClose={onClose}>
      <ErrorNotice errorCode={errorCode} />
      <Section>
        {options.map(({tallyInputId, title}) => (
          <Row
            key={String(tallyInputId)}
            title={title}
            isSelected={tallyInputId === selectedInputId}
            onPress={() => runAction(() => updatePreferences({tallyInputId}).then(onClose))}
          />
        ))}
      </Section>
      {inputs.length === 0 && <Button label={t('tally.chooseSwitcher')} onPress={openDevices} />}
    </Sheet>
  );
};

export default InputSheet;
