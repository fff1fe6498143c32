import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { Schemas } from '@/api/types';
import type { Tone } from '@/constants/theme';
import { capitalizeFirstLetter, formatRelativeDay } from '@/utils/format';

type Role = Schemas['RoleResponse'];

/** Within a week, the closing date matters more than the advert's age. */
const CLOSING_SOON_DAY_COUNT = 7;

const SHORTFALL_LABELS: Record<Schemas['SalaryShortfall'], string> = {
  below_new_entrant_minimum: 'Pay under visa minimum',
  below_general_minimum: 'Pay under standard visa rate',
};

type RoleNotice = { label: string; tone: Tone };

export function formatRoleTiming({ postedAt, closesAt }: Role): string {
  if (closesAt && differenceInCalendarDays(parseISO(closesAt), new Date()) <= CLOSING_SOON_DAY_COUNT) {
    return `Closes ${formatRelativeDay(closesAt)}`;
  }
  return capitalizeFirstLetter(formatRelativeDay(postedAt));
}

/** What qualifies the sponsor badge. A refusal makes the salary irrelevant to a visa. */
export function listRoleNotices({ sponsorshipStatement, salaryShortfall }: Role): RoleNotice[] {
  if (sponsorshipStatement === 'refused') return [{ label: 'Advert says no sponsorship', tone: 'red' }];
  const notices: RoleNotice[] = [];
  if (sponsorshipStatement === 'offered') notices.push({ label: 'Offers sponsorship', tone: 'green' });
  if (salaryShortfall) notices.push({ label: SHORTFALL_LABELS[salaryShortfall], tone: 'gold' });
  return notices;
}

export function describeRanking(profile?: Schemas['ProfileResponse'] | null): string {
  const basis = profile?.skills.length ? 'CV' : 'target role';
  const needsSponsor = profile?.visaRoute === 'skilled_worker' || profile?.visaRoute === 'graduate';
  return `Ranked for your ${basis}${needsSponsor ? ' and visa' : ''}`;
}
