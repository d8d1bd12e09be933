import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import type {DateTimePickerProps} from '../../../types/adapters/views';

const IosDateTimePicker = ({
  initialDate,
  minimumDate,
  languageTag,
  colorScheme,
  onChange,
}: DateTimePickerProps) => {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      value={selectedDate}
      minimumDate={minimumDate}
      locale={languageTag}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => {
        setSelectedDate(date);
        onChange(date);
      }}
    />
  );
};

export default IosDateTimePicker;
