import { object, string } from 'yup';

import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { emailSchema, passwordSchema } from '../../src/domain/validation/accountSchemas';
import type { Account, FakeState } from './FakeState';
import { HttpError } from './HttpError';
import { readJsonBody, type Routes } from './router';
import { listSessions, revokeSession } from './sessions';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;
const MAX_CODES_PER_DAY = 5;

const requestSchema = object({ email: emailSchema });
const confirmSchema = requestSchema.shape({ code: string().defined(), password: passwordSchema });

function sendResetCode(state: FakeState, account: Account): void {
  const recentCodes = account.resetCodes.filter(
    ({ createdAt }) => state.now() - createdAt < DAY_MS,
  );
  if (recentCodes.length >= MAX_CODES_PER_DAY) {
    return;
  }
  const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  account.resetCodes.push({ code, createdAt: state.now(), remainingAttempts: MAX_ATTEMPTS });
  state.sentMail.push({ to: account.user.email, subject: 'Keiroku password reset', text: code });
}

function redeemResetCode(state: FakeState, account: Account, code: string): boolean {
  const resetCode = account.resetCodes.at(-1);
  if (!resetCode?.remainingAttempts || state.now() - resetCode.createdAt >= CODE_LIFETIME_MS) {
    return false;
  }
  const isCorrect = resetCode.code === code.normalize('NFKC').replace(/\s/g, '');
  resetCode.remainingAttempts = isCorrect ? 0 : resetCode.remainingAttempts - 1;
  return isCorrect;
}

export const passwordResetRoutes: Routes = {
  'POST /auth/reset': (state, request) => {
    const account = state.accountsByEmail.get(readJsonBody(request, requestSchema).email);
    if (account) {
      sendResetCode(state, account);
    }
    return { status: 202 };
  },

  'POST /auth/reset/confirm': (state, request) => {
    const { email, code, password } = readJsonBody(request, confirmSchema);
    const account = state.accountsByEmail.get(email);
    if (!account || !redeemResetCode(state, account, code)) {
      throw new HttpError('invalid_reset_code', 'code is wrong, used or expired');
    }
    account.password = password;
    listSessions(state, account).forEach((session) => revokeSession(state, session));
    return { status: 204 };
  },
};
