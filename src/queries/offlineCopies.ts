import { useScans } from './cv';
import { usePlan } from './plan';

/**
 * Keeps the plan and the CV results fetched whichever screen is open. That stores them for offline use,
 * and creates today's plan before any work that should tick it.
 */
export function useOfflineCopies(): void {
  usePlan();
  useScans();
}
