import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import type {Switcher} from '../../../types/records';
import {useActiveEncoder, useRecords} from '../../App/servicesContext';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import SavedDeviceRow from './SavedDeviceRow';

interface EncoderPickerProps {
  onSelect(switcherId: string): Promise<void>;
}

/** Asks before leaving a running encoder, which Stop then no longer controls. */
const EncoderPicker = ({onSelect}: EncoderPickerProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const switchers = useRecords(records => records.switchers);
  const encoder = useActiveEncoder(device => device.switcher);
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const [candidate, setCandidate] = useState<Switcher | null>(null);

  const handleSelect = (switcher: Switcher) =>
    isRunning && switcher.id !== encoder?.id ? setCandidate(switcher) : onSelect(switcher.id);

  return (
    <>
      <Section title={t('send.target')} hint={t('send.targetHint')}>
        {switchers.map(switcher => (
          <SavedDeviceRow
            key={switcher.id}
            switcher={switcher}
            isSelected={switcher.id === encoder?.id}
            onSelect={() => handleSelect(switcher)}
          />
        ))}
        <Row icon={faCirclePlus} title={t('send.addDevice')} onPress={() => navigate('Devices')} />
      </Section>
      {candidate && (
        <ConfirmDialog
          title={t('send.changeTitle', {name: encoder?.name})}
          message={t('send.changeMessage', {name: candidate.name})}
          confirmLabel={t('send.change')}
          onConfirm={() => onSelect(candidate.id)}
          onClose={() => setCandidate(null)}
        />
      )}
    </>
  );
};

export default EncoderPicker;
