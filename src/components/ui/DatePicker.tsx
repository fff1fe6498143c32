import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform } from 'react-native';

import { tones } from '@/constants/theme';

import { Button } from './Button';

export type DatePickerProps = {
  label: string;
  /** The part of `value` that the picker changes. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
};

const DISPLAY_FORMATS = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

export function DatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const pickerProps = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  // Android's picker is a dialog that a button opens; iOS's is its own inline control.
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="link"
        label={format(value, DISPLAY_FORMATS[mode])}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale="en-GB"
      themeVariant="dark"
      accentColor={tones.accent}
    />
  );
}
