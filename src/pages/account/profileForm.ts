import { object, type InferType } from 'yup';

import { MAX_NAME_LENGTH } from '../../domain/records/schemas/sharedFields';
import { optionalText, requiredText } from '../../domain/validation/fieldSchemas';

// The API accepts an empty driver name, but every record needs one, so the forms require it.
export const profileFormSchema = object({
  displayName: requiredText(MAX_NAME_LENGTH),
  businessName: optionalText(MAX_NAME_LENGTH),
});

export function toProfile({ displayName, businessName }: InferType<typeof profileFormSchema>): {
  displayName: string;
  businessName: string;
} {
  return { displayName, businessName: businessName ?? '' };
}
