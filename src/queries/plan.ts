export const planKeys = { today: ['plan'], progress: ['progress'] } as const;
