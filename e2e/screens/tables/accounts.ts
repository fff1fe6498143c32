import type { Page } from '@playwright/test';

import { generateEmail, PASSWORD } from '../../support/accounts';
import { chooseOption, fillField, pressButton, runSteps, waitForText } from '../steps';
import type { ScreenDefinition } from '../types';

const fillEmail = (page: Page) => fillField('E-mail', generateEmail())(page);
const fillCredentials = runSteps(fillEmail, fillField('Password', PASSWORD));
const reachTargetRole = runSteps(
  fillCredentials,
  pressButton('Create account'),
  waitForText('What role are you after?'),
);
const reachVisaRoute = runSteps(
  reachTargetRole,
  fillField('Target role', 'Data Analyst'),
  pressButton('Continue'),
  chooseOption(/^Skilled Worker/),
);
const reachDailyMinutes = runSteps(reachVisaRoute, pressButton('Continue'), chooseOption(/^20 minutes/));
const failSignIn = runSteps(fillCredentials, pressButton('Sign in'), (page) =>
  page.getByRole('alert').waitFor(),
);

export const ACCOUNT_SCREENS: ScreenDefinition[] = [
  { name: 'welcome', path: '/welcome', states: { content: {} } },
  {
    name: 'sign-up',
    path: '/sign-up',
    states: { content: {}, invalid: { interact: pressButton('Create account') } },
  },
  {
    name: 'sign-in',
    path: '/sign-in',
    states: {
      content: {},
      error: { interact: failSignIn },
      offline: { network: 'disconnected', interact: failSignIn },
    },
  },
  {
    name: 'forgot-password',
    path: '/forgot-password',
    states: {
      content: {},
      sent: { interact: runSteps(fillEmail, pressButton('Send link'), waitForText('Check your inbox')) },
    },
  },
  { name: 'reset-password', path: '/reset-password?token=expired', states: { content: {} } },
  {
    name: 'verify',
    path: '/verify?token=expired',
    states: {
      content: {},
      loading: { network: 'stalled' },
      error: { network: 'failing', interact: waitForText('Retry') },
    },
  },
  { name: 'onboarding-role', path: '/sign-up', states: { content: { interact: reachTargetRole } } },
  { name: 'onboarding-visa', path: '/sign-up', states: { content: { interact: reachVisaRoute } } },
  { name: 'onboarding-minutes', path: '/sign-up', states: { content: { interact: reachDailyMinutes } } },
  { name: 'privacy', path: '/privacy', states: { content: {} } },
  { name: 'terms', path: '/terms', states: { content: {} } },
  { name: 'not-found', path: '/no-such-page', states: { content: {} } },
];
