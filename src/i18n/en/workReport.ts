export const workReport = {} as const;
