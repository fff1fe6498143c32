import { buildLongText } from '../personas/longTextUser';
import {
  buildFirstItemPath,
  buildUnavailableStates,
  fillField,
  goOffline,
  NETWORK_STATES,
  pressButton,
  runSteps,
  waitForText,
} from '../steps';
import type { ScreenDefinition } from '../types';

export const ROLE_SCREENS: ScreenDefinition[] = [
  {
    name: 'matches',
    path: '/matches',
    states: {
      content: { persona: 'subscriber' },
      'without-cv': { persona: 'student' },
      law: { persona: 'lawApplicant' },
      empty: {
        persona: 'student',
        interact: runSteps(fillField('Job title, skill or company', 'astronaut'), waitForText('Clear')),
      },
      'location-sheet': { persona: 'student', interact: pressButton('Anywhere') },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'role',
    path: buildFirstItemPath('/matches', '/roles'),
    states: {
      content: { persona: 'subscriber' },
      'without-cv': { persona: 'student' },
      unlicensed: { persona: 'student', path: buildFirstItemPath('/matches?q=harbour', '/roles') },
      law: { persona: 'lawApplicant' },
      ...buildUnavailableStates('/roles'),
    },
  },
  {
    name: 'sponsors',
    path: '/sponsors',
    states: {
      content: { persona: 'student' },
      empty: { persona: 'student', path: '/sponsors?q=zzyzx' },
      long: { persona: 'student', path: `/sponsors?q=${buildLongText(100)}` },
      'town-sheet': { persona: 'student', interact: pressButton('Any town') },
      'route-sheet': { persona: 'student', interact: pressButton('Any route') },
      'offline-cached': {
        persona: 'student',
        interact: runSteps(waitForText('saved for offline'), goOffline),
      },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'sponsor',
    path: '/sponsors/detail?name=Acme Analytics Ltd&town=Leeds',
    states: {
      content: { persona: 'student' },
      long: {
        persona: 'student',
        path: '/sponsors/detail?name=Saffron Row Hospitality Ltd T/A The Juniper Rooms&town=York',
      },
      missing: { persona: 'student', path: '/sponsors/detail?name=Zzyzx&town=York' },
      ...NETWORK_STATES,
    },
  },
];
