export const routeTemplates = {
  title: 'Route templates',
  order: 'Most used first',
  add: 'Add template',
  edit: 'Edit template',
  save: 'Save template',
  saveAs: 'Save route as template',
  saved: 'Template saved',
  name: 'Name',
  namePlaceholder: 'e.g. Ota loop',
  route: 'Route',
  routePlaceholder: 'e.g. Heiwajima → Kamata → Omori',
  empty: {
    title: 'No route templates yet',
    message: 'Save the routes that you drive often, and enter one in a report with a single tap.',
  },
  delete: {
    action: 'Delete this template',
    title: 'Delete “{{name}}”?',
    message: 'Reports that used it keep their route.',
  },
} as const;
