import { setTimeout as sleep } from 'node:timers/promises';

import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { SyncPage } from '../src/api/apiTypes';
import type { Scenario } from './Scenario';

const FAULT_PERCENT = 3;
const MAX_DELAY_MS = 80;
const SHORT_PAGE_PERCENT = 50;

const sendOverHttp = getAdapter('http');

/** Carries the phones' requests to the real server, with faults while `hasFaults` is set. */
export class FaultyNetwork {
  hasFaults = false;
  private readonly lateRequests: Promise<unknown>[] = [];

  constructor(private readonly scenario: Scenario) {}

  async send(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const networkError = new AxiosError('Injected fault', AxiosError.ERR_NETWORK);
    if (this.drawFault('dropped requests')) throw networkError;
    if (this.drawFault('requests that arrive after their timeout')) {
      this.deliverLater(request);
      throw new AxiosError('Injected fault', AxiosError.ECONNABORTED);
    }
    if (this.drawFault('repeated requests')) this.deliverLater(request);
    if (this.drawFault('delayed requests')) await this.delay();
    // A request that outlasts an outage hides it from the sync cycle.
    if (this.scenario.random.nextBoolean(50)) await this.scenario.backend.outage;

    const response = await this.deliver(request);
    if (this.drawFault('delayed responses')) await this.delay();
    if (this.drawFault('lost responses')) throw networkError;
    return request.url === '/sync' && response.status === 200
      ? this.shortenPage(response)
      : response;
  }

  async waitForLateRequests(): Promise<void> {
    await Promise.all(this.lateRequests);
  }

  private drawFault(name: string, percent = FAULT_PERCENT): boolean {
    const hasFault = this.hasFaults && this.scenario.random.nextBoolean(percent);
    if (hasFault) this.scenario.counts.add(name);
    return hasFault;
  }

  private delay(): Promise<void> {
    return sleep(this.scenario.random.nextInteger(MAX_DELAY_MS));
  }

  private async deliver(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await sendOverHttp({
      ...request,
      // Compression in a development build of the server would dominate the run time.
      headers: request.headers.concat({ 'Accept-Encoding': 'identity' }),
      maxRedirects: 0,
      proxy: false,
      // A request that has left the phone arrives even if the app then crashes.
      signal: undefined,
    });
    if (request.url?.startsWith('/records/') && response.status === 200) {
      this.scenario.oracle.noteAcceptedMutation(JSON.parse(response.data).mutationId);
    }
    return response;
  }

  private deliverLater(request: InternalAxiosRequestConfig): void {
    const delivery = this.delay().then(() => this.deliver(request));
    this.lateRequests.push(delivery.catch(() => undefined));
  }

  /** Answers as a server with a smaller page size would, so that faults fall between pages. */
  private shortenPage(response: AxiosResponse): AxiosResponse {
    const page: SyncPage = JSON.parse(response.data);
    if (page.records.length < 2 || !this.drawFault('pulls split into pages', SHORT_PAGE_PERCENT)) {
      return response;
    }
    const records = page.records.slice(0, Math.floor(page.records.length / 2));
    const cursor = page.cursor?.replace(/^\d+/, String(records.at(-1)?.version));
    return { ...response, data: JSON.stringify({ ...page, records, cursor, hasMore: true }) };
  }
}
