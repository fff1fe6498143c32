import type { APIRequestContext, Page } from '@playwright/test';

import { chooseFile } from '../../support/cvFiles';
import { API_URL } from '../../support/environment';
import {
  buildFirstItemPath,
  buildUnavailableStates,
  chooseOption,
  goOffline,
  LIST_STATES,
  pressButton,
  runSteps,
  waitForText,
} from '../steps';
import type { ScreenDefinition } from '../types';

const DAMAGED_FILE = { name: 'My CV.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

const uploadDamagedFile = (page: Page) => chooseFile(page, 'Upload your CV', DAMAGED_FILE);
const stallUpload = (page: Page) => page.route(`${API_URL}/cv`, () => undefined);

async function buildFixPath(api: APIRequestContext): Promise<string> {
  const { tasks } = await (await api.get('/plan')).json();
  return `/fixes/${tasks[0].refId}`;
}

export const CV_SCREENS: ScreenDefinition[] = [
  {
    name: 'cv',
    path: '/cv',
    states: {
      ...LIST_STATES,
      limit: { persona: 'lawApplicant' },
      scanning: {
        persona: 'student',
        interact: runSteps(stallUpload, uploadDamagedFile, waitForText('Scanning')),
      },
      unreadable: {
        persona: 'student',
        interact: runSteps(uploadDamagedFile, (page) => page.getByRole('alert').waitFor()),
      },
      'offline-cached': { persona: 'subscriber', interact: goOffline },
    },
  },
  {
    name: 'cv-sections',
    path: '/cv',
    states: { content: { persona: 'subscriber', interact: chooseOption('Sections') } },
  },
  {
    name: 'cv-text',
    path: '/cv',
    states: {
      content: { persona: 'subscriber', interact: chooseOption('What we read') },
      long: { persona: 'longTextUser', interact: chooseOption('What we read') },
    },
  },
  {
    name: 'cv-advert-sheet',
    path: '/cv',
    states: { content: { persona: 'student', interact: pressButton('Scan against a job advert') } },
  },
  {
    name: 'cv-fix',
    path: buildFixPath,
    states: {
      content: { persona: 'subscriber' },
      long: { persona: 'longTextUser' },
      ...buildUnavailableStates('/fixes'),
    },
  },
  {
    name: 'scans',
    path: '/scans',
    states: LIST_STATES,
  },
  {
    name: 'scan',
    path: buildFirstItemPath('/cv/scans', '/scans'),
    states: {
      content: { persona: 'lawApplicant' },
      'delete-dialog': { persona: 'lawApplicant', interact: pressButton('Delete scan') },
      ...buildUnavailableStates('/scans'),
    },
  },
];
