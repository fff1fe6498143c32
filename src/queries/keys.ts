/** The keys of queries that other domains invalidate. A key that one module uses stays in that module. */
export const sharedKeys = {
  user: ['user'],
  usage: ['usage'],
  plan: ['plan'],
  progress: ['progress'],
  cvScans: ['cv'],
} as const;
