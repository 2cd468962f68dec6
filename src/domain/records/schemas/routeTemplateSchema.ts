import { object } from 'yup';

import { optionalInteger, requiredText } from '../../validation/fieldSchemas';
import { MAX_ROUTE_LENGTH } from './sharedFields';

export const routeTemplateSchema = object({
  name: requiredText(60),
  routeText: requiredText(MAX_ROUTE_LENGTH),
  useCount: optionalInteger(999_999).required(),
}).required();
