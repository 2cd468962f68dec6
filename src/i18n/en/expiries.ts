export const expiries = {} as const;
