import moment from 'moment';
import type { CSSProperties } from 'react';
import type { DateTimePickerProps } from './dateTime';
import { fonts } from './fonts.web';

const inputs = {
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
  time: { type: 'time', format: moment.HTML5_FMT.TIME },
};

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
  mode = 'datetime',
  value,
  onChange,
  minimum,
  look,
}: DateTimePickerProps) {
  const { type, format } = inputs[mode];
  return (
    <input
      type={type}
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
