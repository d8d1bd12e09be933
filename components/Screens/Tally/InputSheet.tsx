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
    {tallyInputId: null, title: t('tally.noInput'), subtitle: undefined},
    ...sortedInputs.map(input => ({
      tallyInputId: input.id,
      title: getInputName(input),
      subtitle: isCameraInput(input) ? t('tally.inputNumber', {inputId: input.id}) : undefined,
    })),
  ];
  const openDevices = () => {
    onClose();
    navigate('Devices');
  };

  return (
    <Sheet
      title={t('tally.chooseInput')}
      message={inputs.length === 0 ? t('switcher.noInputs') : undefined}
      onClose={onClose}>
      <ErrorNotice errorCode={errorCode} />
      <Section>
        {options.map(({tallyInputId, ...texts}) => (
          <Row
            key={String(tallyInputId)}
            {...texts}
            isSelected={tallyInputId === selectedInputId}
            onPress={() => runAction(() => updatePreferences({tallyInputId}).then(onClose))}
          />
        ))}
      </Section>
      {inputs.length === 0 && <Button label={t('devices.choose')} onPress={openDevices} />}
    </Sheet>
  );
};

export default InputSheet;
