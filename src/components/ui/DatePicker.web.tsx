import { format, isValid, parse, set } from 'date-fns';

import { sizes, tones, typography } from '@/constants/theme';

import type { DatePickerProps } from './DatePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A year that is still being typed, such as 0020, is not applied.
const MIN_YEAR = 2000;

const inputStyle = {
  minHeight: sizes.touchTarget,
  border: 0,
  background: 'none',
  colorScheme: 'dark',
  color: tones.primary,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

export function DatePicker({ label, mode, value, onChange }: DatePickerProps) {
  function applyInput(text: string): void {
    const parsed = parse(text, INPUT_FORMATS[mode], value);
    if (!isValid(parsed) || parsed.getFullYear() < MIN_YEAR) return;
    onChange(
      mode === 'time' ? parsed : set(parsed, { hours: value.getHours(), minutes: value.getMinutes() }),
    );
  }

  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '2099-12-31' : undefined}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => applyInput(event.target.value)}
      style={inputStyle}
    />
  );
}
