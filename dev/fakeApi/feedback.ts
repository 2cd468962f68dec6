import { object, string } from 'yup';

import { isPhotoUrl } from '../../src/domain/records/photoUrls';
import { requiredText } from '../../src/domain/validation/fieldSchemas';
import { readJsonBody, type Routes } from './router';
import { requireSession } from './sessions';

const feedbackSchema = object({
  id: string().uuid().required(),
  type: string().oneOf(['bug', 'request']).required(),
  text: requiredText(2000),
  screenshotUrl: string()
    .nullable()
    .test((url) => url == null || isPhotoUrl(url)),
  appVersion: string().required(),
});

export const feedbackRoutes: Routes = {
  'POST /feedback': (state, request) => {
    const userId = requireSession(state, request).account.user.id;
    const feedback = readJsonBody(request, feedbackSchema);
    const earlier = state.feedback.find(({ id }) => id === feedback.id);
    if (earlier) {
      Object.assign(earlier, feedback);
    } else {
      state.feedback.push({ ...feedback, userId });
    }
    return { status: 201 };
  },
};
