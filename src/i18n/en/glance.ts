export const glance = {} as const;
