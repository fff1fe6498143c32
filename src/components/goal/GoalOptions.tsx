import { useField } from 'formik';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';

import type { GoalValues } from './goalForm';

type ChoiceName = 'visaRoute' | 'dailyMinutes';

type Option<Name extends ChoiceName> = {
  value: GoalValues[Name];
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
};

const CHOICES: { [Name in ChoiceName]: { label: string; options: Option<Name>[] } } = {
  visaRoute: {
    label: 'Visa route',
    options: [
      {
        value: 'none',
        title: 'None needed',
        subtitle: 'I can already work in the UK',
        icon: 'home',
        tone: 'blue',
      },
      {
        value: 'skilled_worker',
        title: 'Skilled Worker',
        subtitle: 'I need a sponsor now',
        icon: 'briefcase',
        tone: 'gold',
      },
      {
        value: 'graduate',
        title: 'Graduate',
        subtitle: "I'll need a sponsor later",
        icon: 'school',
        tone: 'accent',
      },
      { value: 'other', title: 'Other', subtitle: 'Another route, or not sure', icon: 'help', tone: 'muted' },
    ],
  },
  dailyMinutes: {
    label: 'Minutes a day',
    options: [
      { value: 10, title: '10 minutes', subtitle: 'A quick win each day', icon: 'cafe', tone: 'blue' },
      { value: 20, title: '20 minutes', subtitle: 'Steady progress', icon: 'walk', tone: 'green' },
      { value: 30, title: '30 minutes', subtitle: 'Deadlines are coming', icon: 'bicycle', tone: 'gold' },
      { value: 60, title: '60 minutes', subtitle: 'Full focus on the search', icon: 'rocket', tone: 'pink' },
    ],
  },
};

/** The options for the Formik field `name`. */
export function GoalOptions({ name }: { name: ChoiceName }) {
  const [{ value: selectedValue }, , { setValue }] = useField<GoalValues[ChoiceName]>(name);
  const { label, options } = CHOICES[name];
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map(({ value, icon, tone, ...text }) => (
        <OptionRow
          key={value}
          {...text}
          leading={<IconDisc icon={icon} tone={tone} />}
          isSelected={value === selectedValue}
          onPress={() => setValue(value)}
        />
      ))}
    </Column>
  );
}
