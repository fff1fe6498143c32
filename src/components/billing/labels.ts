import type { Schemas } from '@/api/types';
import { formatCount, formatDate } from '@/utils/format';

type UsageCounter = Schemas['UsageCounter'];

/** From the lowest tier to the highest. */
export const TIER_NAMES: Record<Schemas['Tier'], string> = {
  free: 'Free',
  pro: 'Pro',
  premium: 'Premium',
  elite: 'Elite',
};

export function isLowerTier(tier: Schemas['Tier'], otherTier: Schemas['Tier']): boolean {
  const tiers = Object.keys(TIER_NAMES);
  return tiers.indexOf(tier) < tiers.indexOf(otherTier);
}

export const COUNTERS: { counter: UsageCounter; noun: string }[] = [
  { counter: 'cvScans', noun: 'CV scan' },
  { counter: 'interviews', noun: 'mock interview' },
  { counter: 'tests', noun: 'test' },
  { counter: 'reviews', noun: 'profile review' },
];

/** ["5 CV scans", "10 mock interviews", "Unlimited tests", "3 profile reviews"]. */
export function describeLimits(limits: Schemas['LimitsResponse']): string[] {
  if (COUNTERS.every(({ counter }) => limits[counter] === null)) return ['Everything, unlimited'];
  return COUNTERS.map(({ counter, noun }) => {
    const limit = limits[counter];
    return limit === null ? `Unlimited ${noun}s` : formatCount(limit, noun);
  });
}

/** Usage resets at midnight UTC, so the UTC date is shown in every time zone. */
export function formatResetDate(usage: Schemas['UsageResponse']): string {
  return formatDate(new Date(usage.resetsAt).toISOString().slice(0, 10));
}

/** Names the limit that opened the paywall, or gives the general offer when `counterName` is none. */
export function formatPaywallMessage(usage: Schemas['UsageResponse'], counterName?: string): string {
  if (usage.tier === 'elite') return "You're on Elite, so nothing is limited.";
  const reached = COUNTERS.find(({ counter }) => counter === counterName);
  const limit = reached ? usage.limits[reached.counter] : null;
  if (!reached || limit === null)
    return `Get more practice and feedback each month. Your allowance resets on ${formatResetDate(usage)}.`;
  const allowance =
    limit === 1 ? `${usage.tier === 'free' ? 'free ' : ''}${reached.noun}` : formatCount(limit, reached.noun);
  return `You've used this month's ${allowance}. Your allowance resets on ${formatResetDate(usage)}.`;
}
