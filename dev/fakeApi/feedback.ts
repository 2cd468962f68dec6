import { object, string } from 'yup';

import { readJsonBody, type Routes } from './router';
import { requireSession } from './sessions';

const feedbackSchema = object({
  id: string().uuid().required(),
  type: string().oneOf(['bug', 'request']).required(),
  text: string().trim().max(2000).required(),
  screenshotUrl: string().nullable(),
  appVersion: string().required(),
});

export const feedbackRoutes: Routes = {
  'POST /feedback': (state, request) => {
    const userId = requireSession(state, request).account.user.id;
    const feedback = readJsonBody(request, feedbackSchema);
    if (!state.feedback.some((entry) => entry.id === feedback.id && entry.userId === userId)) {
      state.feedback.push({ ...feedback, userId });
    }
    return { status: 201 };
  },
};
