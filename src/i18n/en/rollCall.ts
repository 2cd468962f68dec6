export const rollCall = {} as const;
