import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { fonts } from './fonts';

export interface DateTimePickerProps {
  label: string;
  mode?: 'datetime' | 'time';
  value: Date | undefined;
  /** `undefined` while a typed date is incomplete. */
  onChange: (value: Date | undefined) => void;
  minimum?: Date;
  look: { scheme: 'light' | 'dark'; ink: string; accent: string };
}

export function DateTimePicker({
  label,
  mode = 'datetime',
  value = new Date(),
  onChange,
  minimum,
  look,
}: DateTimePickerProps) {
  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        aria-label={label}
        mode={mode}
        display={mode === 'time' ? 'compact' : 'spinner'}
        locale={moment.locale() === 'en' ? undefined : moment.locale()}
        value={value}
        minimumDate={minimum}
        themeVariant={look.scheme}
        accentColor={look.accent}
        onValueChange={(_, date) => onChange(date)}
      />
    );
  }

  // Android has no combined picker: one dialog asks for the day, the next for the time.
  const askForDay = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate: minimum,
      onValueChange: (_, day) => askForTime(day),
    });
  const askForTime = (day: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_, date) => onChange(date),
    });

  const shown = moment(value).format(mode === 'time' ? 'LT' : 'llll');
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      android_ripple={{ color: look.accent }}
      style={styles.button}
      onPress={mode === 'time' ? () => askForTime(value) : askForDay}
    >
      <Text style={[fonts.regular, { color: look.ink }]}>{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
});
