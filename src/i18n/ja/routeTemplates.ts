import type { Catalog } from '../Catalog';
import type { routeTemplates as english } from '../en/routeTemplates';

export const routeTemplates: Catalog<typeof english> = {};
