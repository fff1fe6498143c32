import { buildFirstItemPath, LIST_STATES, NETWORK_STATES, pressButton } from '../steps';
import type { ScreenDefinition } from '../types';

export const REVIEW_SCREENS: ScreenDefinition[] = [
  {
    name: 'review-form',
    path: '/profile-review',
    states: {
      content: { persona: 'student' },
      invalid: { persona: 'student', interact: pressButton('Score my profile') },
      limit: { persona: 'lawApplicant' },
      offline: NETWORK_STATES.offline,
    },
  },
  {
    name: 'review-history',
    path: '/profile-review?view=earlier',
    states: LIST_STATES,
  },
  {
    name: 'review-scorecard',
    path: buildFirstItemPath('/reviews', '/profile-review'),
    states: { content: { persona: 'subscriber' }, long: { persona: 'longTextUser' }, ...NETWORK_STATES },
  },
];
