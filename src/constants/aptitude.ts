import type { AptitudeType } from '@/api/aptitude';
import type { IconName } from '@/components/ui/Icon';

import type { Tone } from './theme';

type AptitudeTypeDetails = { label: string; icon: IconName; tone: Tone; description: string };

export const APTITUDE_TYPES: Record<AptitudeType, AptitudeTypeDetails> = {
  critical_thinking: {
    label: 'Critical thinking',
    icon: 'bulb',
    tone: 'gold',
    description: 'Five short sections: inference, assumptions, deduction, interpretation and arguments.',
  },
  numerical: {
    label: 'Numerical',
    icon: 'calculator',
    tone: 'blue',
    description: 'Work out answers from tables and charts. Have a calculator and some paper ready.',
  },
  verbal: {
    label: 'Verbal',
    icon: 'book',
    tone: 'green',
    description: 'Read a passage, then judge each statement: true, false or cannot say.',
  },
  sjt: {
    label: 'Judgement',
    icon: 'people',
    tone: 'pink',
    description: 'Choose the most and the least effective action in a situation at work. A point needs both.',
  },
};

export function isAptitudeType(value: string): value is AptitudeType {
  return Object.keys(APTITUDE_TYPES).includes(value);
}
