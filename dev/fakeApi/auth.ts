import { object, string } from 'yup';

import { emailSchema, passwordSchema } from '../../src/domain/validation/accountSchemas';
import { getTimestamp, type Account, type FakeState } from './FakeState';
import { HttpError } from './HttpError';
import { readJsonBody, type Routes } from './router';
import { createSession, requireSession, revokeSession } from './sessions';

const signUpSchema = object({
  email: emailSchema,
  password: passwordSchema,
  displayName: string().max(100).nullable(),
});
const loginSchema = object({ email: emailSchema, password: string().defined() });

function startSession(state: FakeState, account: Account): object {
  return { token: createSession(state, account).token, user: account.user };
}

export const authRoutes: Routes = {
  'POST /auth/signup': (state, request) => {
    const { email, password, displayName } = readJsonBody(request, signUpSchema);
    if (state.accountsByEmail.has(email)) {
      throw new HttpError('email_taken', 'email is already registered');
    }
    const account: Account = {
      user: {
        id: crypto.randomUUID(),
        email,
        displayName: displayName ?? '',
        businessName: '',
        createdAt: getTimestamp(state),
      },
      password,
      resetCodes: [],
      records: new Map(),
      revisions: [],
      media: new Map(),
      noticeReadTimes: new Map(),
      isDeleted: false,
    };
    state.accountsByEmail.set(email, account);
    return { status: 201, body: startSession(state, account) };
  },

  'POST /auth/login': (state, request) => {
    const { email, password } = readJsonBody(request, loginSchema);
    const account = state.accountsByEmail.get(email);
    if (account?.password !== password) {
      throw new HttpError('invalid_credentials', 'email or password is wrong');
    }
    return { status: 200, body: startSession(state, account) };
  },

  'POST /auth/logout': (state, request) => {
    revokeSession(state, requireSession(state, request));
    return { status: 204 };
  },
};
