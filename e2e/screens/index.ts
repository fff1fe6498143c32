import { ACCOUNT_SCREENS } from './tables/accounts';
import { APTITUDE_SCREENS } from './tables/aptitude';
import { CV_SCREENS } from './tables/cv';
import { INTERVIEW_SCREENS } from './tables/interviews';
import { PLAN_SCREENS } from './tables/plan';
import { REVIEW_SCREENS } from './tables/reviews';
import { ROLE_SCREENS } from './tables/roles';
import { SETTINGS_SCREENS } from './tables/settings';
import { TRACKER_SCREENS } from './tables/tracker';

export const SCREENS = [
  ...ACCOUNT_SCREENS,
  ...PLAN_SCREENS,
  ...CV_SCREENS,
  ...INTERVIEW_SCREENS,
  ...APTITUDE_SCREENS,
  ...REVIEW_SCREENS,
  ...ROLE_SCREENS,
  ...TRACKER_SCREENS,
  ...SETTINGS_SCREENS,
];
