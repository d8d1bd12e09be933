import {useTranslation} from 'react-i18next';
import {formatSwitcherAddress} from '../../../lib/Services/devices/savedSwitchers';
import type {GoLiveQuestion} from '../../../lib/Services/stream/streamControl';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Sheet from '../../Controls/Sheet';

export type PromptedQuestion = Extract<GoLiveQuestion, {type: 'reuseKey' | 'confirmDevice'}>;

interface GoLivePromptProps {
  question: PromptedQuestion;
  onConsent(): void;
  onClose(): void;
}

const GoLivePrompt = ({question, onConsent, onClose}: GoLivePromptProps) => {
  const {t} = useTranslation();
  const {keyCapture} = useServices();
  const {destination} = question;
  const sheetProps = {position: 'center', onClose} as const;

  switch (question.type) {
    case 'reuseKey':
      return (
        <Sheet {...sheetProps} title={t('stream.reuseKeyTitle')} message={t('capture.keyUsed')}>
          <Button
            label={t('capture.startAgain')}
            onPress={() => {
              onClose();
              keyCapture.startCapture(destination);
            }}
          />
          <Button variant="secondary" label={t('stream.reuseKey')} onPress={onConsent} />
        </Sheet>
      );
    case 'confirmDevice':
      return (
        <Sheet
          {...sheetProps}
          title={t('stream.confirmDeviceTitle', {name: question.switcher.name})}
          message={t('stream.confirmDeviceMessage', {
            address: formatSwitcherAddress(question.switcher),
            name: destination.label,
          })}>
          <Button label={t('stream.confirmDevice')} onPress={onConsent} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Sheet>
      );
  }
};

export default GoLivePrompt;
