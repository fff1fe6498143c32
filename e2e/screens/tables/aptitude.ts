import type { Schemas } from '@/api/types';

import { startTest } from '../personas/activity';
import { buildFirstItemPath, chooseOption, goOffline, NETWORK_STATES, pressButton, runSteps } from '../steps';
import type { ScreenDefinition, ScreenPath } from '../types';

function buildNewTestPath(type: Schemas['AptitudeType']): ScreenPath {
  return async (api) => `/tests/${(await startTest(api, type)).id}`;
}

export const APTITUDE_SCREENS: ScreenDefinition[] = [
  {
    name: 'practice',
    path: '/practice/numerical',
    states: {
      content: { persona: 'subscriber' },
      empty: { persona: 'student' },
      limit: { persona: 'lawApplicant', path: '/practice/critical_thinking' },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'test',
    path: buildNewTestPath('numerical'),
    states: {
      content: { persona: 'student', interact: chooseOption(/./) },
      'critical-thinking': { persona: 'student', path: buildNewTestPath('critical_thinking') },
      verbal: { persona: 'student', path: buildNewTestPath('verbal'), interact: pressButton('Skip') },
      judgement: { persona: 'student', path: buildNewTestPath('sjt'), interact: chooseOption('Most') },
      'overview-sheet': { persona: 'student', interact: pressButton('All questions') },
      'instructions-sheet': { persona: 'student', interact: pressButton('Instructions') },
      'leave-dialog': { persona: 'student', interact: pressButton('Close') },
      offline: { persona: 'student', interact: goOffline },
      'finished-offline': {
        persona: 'student',
        interact: runSteps(goOffline, pressButton('All questions'), pressButton('Finish test')),
      },
    },
  },
  {
    name: 'test-results',
    path: buildFirstItemPath('/tests', '/tests'),
    states: {
      content: { persona: 'subscriber' },
      topics: { persona: 'subscriber', interact: chooseOption('Topics') },
      limit: { persona: 'lawApplicant' },
      ...NETWORK_STATES,
    },
  },
];
