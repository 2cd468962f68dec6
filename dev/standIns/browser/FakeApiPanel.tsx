import { useState, type ReactElement } from 'react';

import type { Failure, FakeApi } from '../../fakeApi/createFakeApi';
import { DEMO_CREDENTIALS } from '../../sampleData/seedDemoData';

const DELAYS_MS = [0, 1000, 5000, 20_000];
const FAILURES: Failure[] = [
  'network',
  'timeout',
  'service_unavailable',
  'rate_limited',
  'internal',
  'unauthorized',
];

/** A tab at the edge of the preview that opens the fake API's switches. */
export function FakeApiPanel({ api }: { api: FakeApi }): ReactElement {
  const [lastMailText, setLastMailText] = useState<string>();
  return (
    <details className="fake-api" onToggle={() => setLastMailText(api.sentMail.at(-1)?.text)}>
      <summary>Fake API</summary>
      <label>
        Delay
        <select onChange={(event) => api.setDelay(Number(event.target.value))}>
          {DELAYS_MS.map((delayMs) => (
            <option key={delayMs} value={delayMs}>
              {delayMs / 1000} s
            </option>
          ))}
        </select>
      </label>
      <label>
        Failure
        <select
          onChange={(event) =>
            api.setFailure(FAILURES.find((failure) => failure === event.target.value) ?? null)
          }
        >
          <option>none</option>
          {FAILURES.map((failure) => (
            <option key={failure}>{failure}</option>
          ))}
        </select>
      </label>
      <p>{`Sign in: ${DEMO_CREDENTIALS.email}\nPassword: ${DEMO_CREDENTIALS.password}`}</p>
      {lastMailText && <p>{`Last mail:\n${lastMailText}`}</p>}
    </details>
  );
}
