import type { Schemas } from '@/api/types';

import { ANSWER } from '../../support/interviews';
import { startInterview } from '../personas/activity';
import { buildLongText } from '../personas/longTextUser';
import {
  buildFirstItemPath,
  chooseOption,
  fillField,
  goOffline,
  LIST_STATES,
  NETWORK_STATES,
  pressButton,
  runSteps,
  waitForText,
} from '../steps';
import type { ScreenDefinition, ScreenPath } from '../types';

function buildNewInterviewPath(options: Partial<Schemas['InterviewRequest']>): ScreenPath {
  return async (api) => `/interviews/${await startInterview(api, options)}`;
}

export const INTERVIEW_SCREENS: ScreenDefinition[] = [
  {
    name: 'coach',
    path: '/coach',
    states: {
      ...LIST_STATES,
      limit: { persona: 'lawApplicant' },
    },
  },
  {
    name: 'interview-setup',
    path: '/interviews/new',
    states: {
      content: { persona: 'student' },
      'own-questions': { persona: 'student', interact: chooseOption(/^My own questions/) },
      limit: { persona: 'lawApplicant' },
      long: { persona: 'longTextUser' },
      offline: NETWORK_STATES.offline,
    },
  },
  {
    name: 'interview',
    path: buildNewInterviewPath({ questionCount: 3 }),
    states: {
      content: { persona: 'student', interact: fillField('Your answer', ANSWER) },
      long: { persona: 'student', path: buildNewInterviewPath({ customQuestions: [buildLongText(280)] }) },
      offline: { persona: 'student', interact: goOffline },
      'follow-up': {
        persona: 'student',
        interact: runSteps(
          fillField('Your answer', 'I like numbers.'),
          pressButton('Send answer'),
          waitForText('You said'),
        ),
      },
      'leave-dialog': { persona: 'student', interact: pressButton('Close') },
    },
  },
  {
    name: 'drill',
    path: '/interviews/drill',
    states: {
      content: { persona: 'student' },
      recording: {
        persona: 'student',
        interact: runSteps(pressButton('Start recording'), waitForText(/^0:0[1-9]/)),
      },
      // Opening this screen starts a drill, which would change the shared account.
      loading: { persona: 'student', network: 'stalled' },
      error: { persona: 'student', network: 'failing' },
      offline: { persona: 'student', network: 'disconnected' },
    },
  },
  {
    name: 'interview-feedback',
    path: buildFirstItemPath('/interviews', '/interviews'),
    states: {
      content: { persona: 'subscriber' },
      weak: { persona: 'lawApplicant' },
      long: { persona: 'longTextUser' },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'interview-retry',
    path: buildFirstItemPath('/interviews', '/interviews', '/retry?turnIndex=1'),
    states: { content: { persona: 'subscriber' } },
  },
  {
    name: 'interview-history',
    path: '/interviews/history',
    states: LIST_STATES,
  },
];
