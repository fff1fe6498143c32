import { router } from 'expo-router';

import type { Sponsor } from '@/api/sponsors';

export function openSponsor({ name, town }: Sponsor): void {
  router.push({ pathname: '/sponsors/detail', params: { name, town } });
}
