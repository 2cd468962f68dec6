export const recordCheck = {} as const;
