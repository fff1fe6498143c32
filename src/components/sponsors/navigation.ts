import { router } from 'expo-router';

import type { Sponsor } from '@/api/sponsors';

export function openSponsor({ name, town }: Sponsor): void {
  router.navigate({ pathname: '/sponsors/detail', params: { name, town } });
}
