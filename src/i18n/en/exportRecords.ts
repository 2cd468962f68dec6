export const exportRecords = {} as const;
