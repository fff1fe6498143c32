import { fillField, NETWORK_STATES, pressButton, runSteps } from '../steps';
import type { ScreenDefinition } from '../types';

export const SETTINGS_SCREENS: ScreenDefinition[] = [
  {
    name: 'settings',
    path: '/settings',
    states: {
      content: { persona: 'student' },
      paid: { persona: 'subscriber' },
      limit: { persona: 'lawApplicant' },
      long: { persona: 'longTextUser' },
      'sign-out-dialog': {
        persona: 'student',
        path: '/profile-review',
        interact: runSteps(
          fillField('Headline', 'Law graduate'),
          pressButton('Back'),
          pressButton('Settings'),
          pressButton('Sign out'),
        ),
      },
      'delete-dialog': { persona: 'student', interact: pressButton('Delete account') },
      ...NETWORK_STATES,
    },
  },
  { name: 'settings-goal', path: '/settings/goal', states: { content: { persona: 'subscriber' } } },
  {
    name: 'settings-skills',
    path: '/settings/skills',
    states: {
      content: { persona: 'subscriber' },
      empty: { persona: 'student' },
      long: { persona: 'longTextUser' },
    },
  },
  {
    name: 'settings-password',
    path: '/settings/password',
    states: {
      content: { persona: 'student' },
      invalid: { persona: 'student', interact: pressButton('Save') },
    },
  },
  {
    name: 'paywall',
    path: '/paywall',
    states: {
      content: { persona: 'lawApplicant', path: '/paywall?counter=cvScans' },
      unconfirmed: { persona: 'student' },
      paid: { persona: 'subscriber' },
      ...NETWORK_STATES,
    },
  },
];
