export const routeTemplates = {} as const;
