import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../../types/adapters/views';
import {ignoreError} from '../../Helpers/appError';

const DIALOG_MODES = ['date', 'time'] as const;

/** Shows the date dialog, then the time dialog. Resolves `null` if either is dismissed. */
function pickDateTime(value: Date, minimumDate: Date): Promise<Date | null> {
  return new Promise(resolve => {
    const endHandlers = {onDismiss: () => resolve(null), onError: () => resolve(null)};
    const pickTime = (day: Date) =>
      DateTimePickerAndroid.open({
        ...endHandlers,
        mode: 'time',
        value: day,
        onValueChange: (_event, date) => resolve(date),
      });
    DateTimePickerAndroid.open({
      ...endHandlers,
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_event, day) => pickTime(day),
    });
  });
}

/** The dialogs follow the system's language and theme, and apply `minimumDate` only to the day. */
const AndroidDateTimePicker = ({
  initialDate,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps) => {
  const openDialogs = useEffectEvent(() => pickDateTime(initialDate, minimumDate));
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) {
      onChange(date);
    }
    onClose();
  });

  useEffect(() => {
    let isMounted = true;
    openDialogs().then(date => isMounted && reportResult(date));
    return () => {
      isMounted = false;
      DIALOG_MODES.forEach(mode => DateTimePickerAndroid.dismiss(mode).catch(ignoreError));
    };
  }, []);

  return null;
};

export default AndroidDateTimePicker;
