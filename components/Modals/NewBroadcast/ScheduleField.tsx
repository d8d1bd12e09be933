import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../../lib/Helpers/formatting';
import {
  getDefaultStartTime,
  type BroadcastFormValues,
} from '../../../lib/Services/platforms/broadcastForm';
import {useAppColorScheme} from '../../../styles/theme';
import type {ErrorCode} from '../../../types/errors';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import SwitchRow from '../../Controls/SwitchRow';

interface ScheduleFieldProps {
  control: Control<BroadcastFormValues>;
}

const ScheduleField = ({control}: ScheduleFieldProps) => {
  const {t, i18n} = useTranslation();
  const {DateTimePicker} = useServices().views;
  const colorScheme = useAppColorScheme();
  const {field, fieldState} = useController({control, name: 'scheduledAt'});
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);

  const setIsScheduled = (isScheduled: boolean) => {
    field.onChange(isScheduled ? getDefaultStartTime() : null);
    setPickerOpenedAt(new Date());
  };

  return (
    <>
      <Section>
        <SwitchRow
          title={t('broadcast.schedule')}
          isOn={field.value !== null}
          onChange={setIsScheduled}
        />
        {field.value && (
          <Row
            icon={faCalendarDay}
            title={formatDateTime(field.value, i18n.language)}
            onPress={() => setPickerOpenedAt(pickerOpenedAt ? null : new Date())}
          />
        )}
      </Section>
      <ErrorNotice errorCode={(fieldState.error?.message as ErrorCode | undefined) ?? null} />
      {field.value && pickerOpenedAt && (
        <DateTimePicker
          initialDate={field.value}
          minimumDate={pickerOpenedAt}
          languageTag={i18n.language}
          colorScheme={colorScheme}
          onChange={field.onChange}
          onClose={() => setPickerOpenedAt(null)}
        />
      )}
    </>
  );
};

export default ScheduleField;
