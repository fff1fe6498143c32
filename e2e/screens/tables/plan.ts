import { goOffline, LIST_STATES, NETWORK_STATES, waitForText } from '../steps';
import type { ScreenDefinition } from '../types';

export const PLAN_SCREENS: ScreenDefinition[] = [
  {
    name: 'today',
    path: '/',
    states: {
      ...LIST_STATES,
      limit: { persona: 'lawApplicant' },
      'offline-cached': { persona: 'subscriber', interact: goOffline },
    },
  },
  {
    name: 'progress',
    path: '/progress',
    states: { content: { persona: 'subscriber' }, empty: { persona: 'student' }, ...NETWORK_STATES },
  },
  {
    name: 'crash',
    path: '/',
    states: {
      content: {
        persona: 'student',
        network: 'malformed',
        interact: waitForText('This screen stopped working'),
      },
    },
  },
];
