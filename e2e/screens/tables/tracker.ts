import type { APIRequestContext } from '@playwright/test';

import { createApplication, fetchApplications } from '../../support/applications';
import {
  buildUnavailableStates,
  chooseOption,
  fillField,
  goOffline,
  LIST_STATES,
  pressButton,
  runSteps,
  waitForText,
} from '../steps';
import type { ScreenDefinition, ScreenPath } from '../types';

function buildNotedApplicationPath(suffix = ''): ScreenPath {
  return async (api) =>
    `/applications/${(await fetchApplications(api)).find(({ notes }) => notes)?.id}${suffix}`;
}

async function buildNewApplicationPath(api: APIRequestContext): Promise<string> {
  return `/applications/${await createApplication(api)}`;
}

export const TRACKER_SCREENS: ScreenDefinition[] = [
  {
    name: 'tracker',
    path: '/tracker',
    states: {
      ...LIST_STATES,
      'no-results': { persona: 'subscriber', interact: fillField('Search applications', 'astronaut') },
      'offline-cached': { persona: 'subscriber', interact: goOffline },
    },
  },
  {
    name: 'application',
    path: buildNotedApplicationPath(),
    states: {
      content: { persona: 'subscriber' },
      empty: { persona: 'student', path: buildNewApplicationPath },
      long: { persona: 'longTextUser' },
      unsynced: {
        persona: 'student',
        path: buildNewApplicationPath,
        interact: runSteps(goOffline, chooseOption('Applied')),
      },
      'delete-dialog': { persona: 'longTextUser', interact: pressButton('Delete application') },
      ...buildUnavailableStates('/applications'),
    },
  },
  {
    name: 'application-new',
    path: '/applications/new',
    states: {
      content: { persona: 'student' },
      invalid: { persona: 'student', interact: pressButton('Save') },
      filled: {
        persona: 'student',
        interact: runSteps(
          fillField('Company', 'Northbank'),
          pressButton('Add a closing date'),
          waitForText('Licensed'),
        ),
      },
      'discard-dialog': {
        persona: 'student',
        interact: runSteps(fillField('Job title', 'Analyst'), pressButton('Back')),
      },
    },
  },
  {
    name: 'application-edit',
    path: buildNotedApplicationPath('/edit'),
    states: { content: { persona: 'subscriber' }, long: { persona: 'longTextUser' } },
  },
  {
    name: 'application-notes',
    path: buildNotedApplicationPath('/notes'),
    states: { content: { persona: 'subscriber' } },
  },
  {
    name: 'application-round',
    path: buildNotedApplicationPath('/round'),
    states: { content: { persona: 'subscriber' } },
  },
];
