import {RADIUS, SIZES, SPACING} from '../../styles/metrics';
import {useColors} from '../../styles/theme';
import {TYPOGRAPHY} from '../../styles/typography';
import type {DateTimePickerProps} from '../../types/adapters/views';

/** Formats `date` as the local time that a `datetime-local` input takes. */
function formatInputValue(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60000).toISOString().slice(0, 16);
}

const DateTimePicker = ({initialDate, minimumDate, colorScheme, onChange}: DateTimePickerProps) => {
  const colors = useColors();
  const style = {
    colorScheme,
    minHeight: SIZES.touchTarget,
    paddingInline: SPACING.md,
    border: `1px solid ${colors.outline}`,
    borderRadius: RADIUS.control,
    background: colors.surface,
    color: colors.text,
    font: `${TYPOGRAPHY.body.fontSize}px ${TYPOGRAPHY.body.fontFamily}`,
  };
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={formatInputValue(initialDate)}
      min={formatInputValue(minimumDate)}
      max="9999-12-31T23:59"
      style={style}
      onChange={({target}) => target.value && onChange(new Date(target.value))}
    />
  );
};

export default DateTimePicker;
