import moment from 'moment';
import type { CSSProperties } from 'react';
import type { DateTimePickerProps } from './dateTime';
import { fonts } from './fonts.web';

const format = moment.HTML5_FMT.DATETIME_LOCAL;

const inputStyle: CSSProperties = {
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  background: 'none',
  fontFamily: fonts.regular.fontFamily,
  fontSize: 14,
};

export function DateTimePicker({
  label,
  value,
  onChange,
  minimum,
  look,
}: DateTimePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={value ? moment(value).format(format) : ''}
      min={minimum && moment(minimum).format(format)}
      style={{ ...inputStyle, color: look.ink, colorScheme: look.scheme }}
      onChange={event => {
        const typed = moment(event.target.value, format, true);
        onChange(typed.isValid() ? typed.toDate() : undefined);
      }}
    />
  );
}
