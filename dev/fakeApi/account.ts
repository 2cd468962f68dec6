import { object, string } from 'yup';

import { HttpError } from './HttpError';
import { readJsonBody, type Routes } from './router';
import { requireSession } from './sessions';
import { listSockets, notifyChange } from './sockets';

const nameSchema = string().max(100);
const updateSchema = object({ displayName: nameSchema, businessName: nameSchema });
const deleteSchema = object({ password: string().defined() });

export const accountRoutes: Routes = {
  'GET /account': (state, request) => ({
    status: 200,
    body: requireSession(state, request).account.user,
  }),

  'PATCH /account': (state, request) => {
    const { account } = requireSession(state, request);
    const { user } = account;
    const { displayName, businessName } = readJsonBody(request, updateSchema);
    user.displayName = displayName ?? user.displayName;
    user.businessName = businessName ?? user.businessName;
    notifyChange(state, account);
    return { status: 200, body: user };
  },

  'DELETE /account': (state, request) => {
    const { account } = requireSession(state, request);
    if (readJsonBody(request, deleteSchema).password !== account.password) {
      throw new HttpError('wrong_password', 'password is wrong');
    }
    account.isDeleted = true;
    state.accountsByEmail.delete(account.user.email);
    listSockets(state, account).forEach(({ close }) => close());
    return { status: 204 };
  },
};
