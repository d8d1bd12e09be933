import {useTranslation} from 'react-i18next';
import {formatSwitcherAddress} from '../../../lib/Services/devices/savedSwitchers';
import type {GoLiveQuestion} from '../../../lib/Services/stream/streamControl';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import Sheet from '../../Controls/Sheet';
import {useBroadcastCaption} from '../Broadcasts/useBroadcastCaption';

export type PromptedQuestion = Extract<
  GoLiveQuestion,
  {type: 'reuseKey' | 'confirmDevice' | 'confirmBroadcast'}
>;

interface GoLivePromptProps {
  question: PromptedQuestion;
  onConsent(): void;
  onClose(): void;
}

const GoLivePrompt = ({question, onConsent, onClose}: GoLivePromptProps) => {
  const {t} = useTranslation();
  const {keyCapture} = useServices();
  const formatCaption = useBroadcastCaption();
  const sheetProps = {position: 'center', onClose} as const;

  switch (question.type) {
    case 'reuseKey':
      return (
        <Sheet {...sheetProps} title={t('stream.reuseKeyTitle')} message={t('capture.keyUsed')}>
          <Button
            label={t('capture.startAgain')}
            onPress={() => {
              onClose();
              keyCapture.startCapture(question.destination);
            }}
          />
          <Button variant="secondary" label={t('stream.reuseKey')} onPress={onConsent} />
        </Sheet>
      );
    case 'confirmBroadcast':
      return (
        <Sheet
          {...sheetProps}
          title={t('broadcast.otherDayTitle')}
          message={t('broadcast.otherDayMessage')}>
          <Section>
            <Row title={question.broadcast.title} subtitle={formatCaption(question.broadcast)} />
          </Section>
          <Button label={t('broadcast.otherDayConfirm')} onPress={onConsent} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Sheet>
      );
    case 'confirmDevice':
      return (
        <Sheet
          {...sheetProps}
          title={t('stream.confirmDeviceTitle', {name: question.switcher.name})}
          message={t('stream.confirmDeviceMessage', {
            address: formatSwitcherAddress(question.switcher),
            name: question.destination.label,
          })}>
          <Button label={t('stream.confirmDevice')} onPress={onConsent} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Sheet>
      );
  }
};

export default GoLivePrompt;
