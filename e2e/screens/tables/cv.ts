import type { APIRequestContext, Page } from '@playwright/test';

import { chooseFile } from '../../support/cvFiles';
import { API_URL } from '../../support/environment';
import {
  buildFirstItemPath,
  chooseOption,
  goOffline,
  NETWORK_STATES,
  pressButton,
  runSteps,
  UNKNOWN_ID,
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
      content: { persona: 'subscriber' },
      empty: { persona: 'student' },
      limit: { persona: 'lawApplicant' },
      long: { persona: 'longTextUser' },
      scanning: {
        persona: 'student',
        interact: runSteps(stallUpload, uploadDamagedFile, waitForText('Scanning')),
      },
      unreadable: {
        persona: 'student',
        interact: runSteps(uploadDamagedFile, (page) => page.getByRole('alert').waitFor()),
      },
      'offline-cached': { persona: 'subscriber', interact: goOffline },
      ...NETWORK_STATES,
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
      missing: { persona: 'student', path: `/fixes/${UNKNOWN_ID}` },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'scans',
    path: '/scans',
    states: {
      content: { persona: 'subscriber' },
      empty: { persona: 'student' },
      long: { persona: 'longTextUser' },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'scan',
    path: buildFirstItemPath('/cv/scans', '/scans'),
    states: {
      content: { persona: 'lawApplicant' },
      'delete-dialog': { persona: 'lawApplicant', interact: pressButton('Delete scan') },
      missing: { persona: 'student', path: `/scans/${UNKNOWN_ID}` },
      ...NETWORK_STATES,
    },
  },
];
