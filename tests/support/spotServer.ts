import type { IncomingHttpHeaders, ServerResponse } from 'node:http';

import { startLoopbackServer } from '@/scripts/support/loopbackServer';
import { createHttpSpotProvider } from '@/services/httpSpotProvider';
import { systemClock } from '@/services/system';

interface PriceBody {
  symbol: string;
  currency: string;
  price: number;
  updatedAt: string;
}

/** Answers one request. `body` is the valid answer to it. */
export type Responder = (response: ServerResponse, body: PriceBody) => void;

export function createJsonResponder(overrides: object = {}): Responder {
  return (response, body) =>
    response.setHeader('Set-Cookie', 'visitor=1').end(JSON.stringify({ ...body, ...overrides }));
}

const stopFunctions: (() => void)[] = [];
afterEach(() => stopFunctions.splice(0).forEach((stopServer) => stopServer()));

/** Starts a loopback price source, and returns the real HTTP provider pointed at it. */
export async function startSpotServer(respond = createJsonResponder(), providerOptions = {}) {
  const requests: { method?: string; url?: string; headers: IncomingHttpHeaders }[] = [];
  const { baseUrl, stopServer } = await startLoopbackServer(
    ({ method, url = '', headers }, response) => {
      const [, , symbol, currency] = url.split('/');
      requests.push({ method, url, headers: { ...headers, host: undefined } });
      respond(response, { symbol, currency, price: 2000, updatedAt: new Date().toISOString() });
    },
  );
  stopFunctions.push(stopServer);
  return {
    requests,
    provider: createHttpSpotProvider({
      baseUrl,
      clock: systemClock,
      requestIntervalMs: 0,
      ...providerOptions,
    }),
  };
}
