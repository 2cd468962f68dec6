import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { SocketFactory } from '../../src/services/device/core';
import type { SampleNotice } from '../sampleData/notices';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { toAxiosResponse, toFakeRequest } from './axiosBridge';
import { takeBackup } from './backup';
import { createFakeState, type Feedback, type Mail } from './FakeState';
import { feedbackRoutes } from './feedback';
import { HttpError, type ErrorCode } from './HttpError';
import { mediaRoutes } from './media';
import { noticeRoutes } from './notices';
import { passwordResetRoutes } from './passwordReset';
import { recordRoutes } from './records';
import { routeRequest, type FakeRequest, type FakeResponse, type Routes } from './router';
import { connectSocket } from './sockets';
import { syncRoutes } from './sync';

export const FAKE_ROUTES: Routes = {
  ...authRoutes,
  ...passwordResetRoutes,
  ...accountRoutes,
  ...recordRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...noticeRoutes,
  ...feedbackRoutes,
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
};

/** `network` and `timeout` give no response. An error code gives that error's response. */
export type Failure = 'network' | 'timeout' | ErrorCode;

export interface FakeApi {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: SocketFactory;
  /** Delays each later request. A delay that reaches the request's timeout makes it time out. */
  setDelay: (delayMs: number) => void;
  /** Fails each request whose path starts with `pathPrefix`, until it is called with null. */
  setFailure: (failure: Failure | null, pathPrefix?: string) => void;
  /** Ignores a notice whose id exists. */
  publishNotice: (notice: SampleNotice) => void;
  /** Returns the function that restores each account's records, media and names to this moment. */
  takeBackup: () => () => void;
  readonly sentMail: readonly Mail[];
  readonly feedback: readonly Feedback[];
}

function createTimeoutError(config: InternalAxiosRequestConfig): AxiosError {
  const code = config.transitional?.clarifyTimeoutError ? 'ETIMEDOUT' : 'ECONNABORTED';
  return new AxiosError(`timeout of ${config.timeout}ms exceeded`, code, config);
}

async function waitForDelay(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) {
    throw createTimeoutError(config);
  }
}

/** The server's routes in memory. It has no rate limits and no media quota. */
export function createFakeApi({ now = () => Date.now() }: { now?: () => number } = {}): FakeApi {
  const state = createFakeState(now);
  let delayMs = 0;
  let failureRule: { failure: Failure | null; pathPrefix: string } | undefined;

  function getFailure(path: string): Failure | null {
    return failureRule && path.startsWith(failureRule.pathPrefix) ? failureRule.failure : null;
  }

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    try {
      return await routeRequest(FAKE_ROUTES, state, request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.toResponse();
      }
      throw error;
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    if (delayMs > 0) {
      await waitForDelay(delayMs, config);
    }
    const request = toFakeRequest(config);
    const failure = getFailure(request.path);
    if (failure === 'network') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (failure === 'timeout') {
      throw createTimeoutError(config);
    }
    const response = failure
      ? new HttpError(failure, 'setFailure is active').toResponse()
      : await handleRequest(request);
    return toAxiosResponse(response, config);
  };

  return {
    apiUrl: 'https://api.keiroku.test',
    httpAdapter,
    openSocket: (_url, token, listeners) =>
      connectSocket(state, token, listeners, getFailure('/ws') === null),
    setDelay(value) {
      delayMs = value;
    },
    setFailure(failure, pathPrefix = '/') {
      failureRule = { failure, pathPrefix };
    },
    publishNotice(notice) {
      if (!state.notices.some(({ id }) => id === notice.id)) {
        state.notices.push(notice);
      }
    },
    takeBackup: () => takeBackup(state),
    sentMail: state.sentMail,
    feedback: state.feedback,
  };
}
