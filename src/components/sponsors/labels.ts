import type { Sponsor } from '@/api/sponsors';
import { formatCount } from '@/utils/format';

export const SKILLED_WORKER_ROUTE = 'Skilled Worker';

/** "Leeds, West Yorkshire", then the other towns in which the company holds a licence. */
export function formatSponsorLocation({ town, county, otherTowns }: Sponsor): string {
  const location = [town, county].filter(Boolean).join(', ');
  return otherTowns.length > 0 ? `${location} · also ${otherTowns.join(', ')}` : location;
}

export function formatOpenRoleCount(count: number): string {
  return formatCount(count, 'open role');
}

/** Says what the route is: "Global Business Mobility: Graduate Trainee" is not the Graduate visa. */
export function formatRoute(route: string): string {
  return route.replace('Global Business Mobility:', 'Overseas transfer:');
}

/** Routes without their sub-routes, which a card has no room for. */
export function listRouteGroups(routes: string[]): string[] {
  return [...new Set(routes.map((route) => formatRoute(route).replace(/:.*/, '')))];
}

export const STANDING_EXPLANATIONS: Record<Sponsor['standing'], string> = {
  licensed: 'Licensed to sponsor Skilled Worker visas. A licence is not a promise to sponsor every role.',
  b_rated: "B-rated by the Home Office, so it can't sponsor new workers until it regains an A rating.",
  not_found:
    "On the register for other routes only. It can't sponsor a graduate hire without the Skilled Worker route.",
  unknown: "The register isn't available right now, so we can't check this employer.",
};
