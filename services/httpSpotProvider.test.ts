import { METALS } from '@/constants/metals';
import { createJsonResponder, startSpotServer, type Responder } from '@/tests/support/spotServer';

function createStatusResponder(status: number): Responder {
  return (response, body) => response.writeHead(status).end(JSON.stringify(body));
}

describe('the HTTP spot provider', () => {
  it('ignores unknown fields', async () => {
    const { provider } = await startSpotServer(createJsonResponder({ currencySymbol: '£' }));

    expect(await provider.getSpot(['gold'], 'GBP')).toEqual([
      { metal: 'gold', currency: 'GBP', price: 2000, fetchedAt: expect.any(String) },
    ]);
  });

  it.each([
    ['2026-07-03T16:08:54Z', '2026-07-03T16:08:54.000Z'],
    ['2099-01-01T00:00:00Z', '2027-01-08T00:00:00.000Z'],
  ])('dates updatedAt %s as %s', async (updatedAt, fetchedAt) => {
    const clock = { getNow: () => new Date('2027-01-08T00:00:00Z'), getMonotonicMs: () => 0 };
    const { provider } = await startSpotServer(createJsonResponder({ updatedAt }), { clock });

    expect(await provider.getSpot(['gold'], 'GBP')).toMatchObject([{ fetchedAt }]);
  });

  it.each<[string, Responder]>([
    ['status 404', createStatusResponder(404)],
    ['status 429', createStatusResponder(429)],
    ['status 500', createStatusResponder(500)],
    ['HTML', (response) => response.end('<html>Sign in</html>')],
    ['a zero price', createJsonResponder({ price: 0 })],
    ['the wrong currency', createJsonResponder({ currency: 'USD' })],
    ['the wrong metal', createJsonResponder({ symbol: 'XAG' })],
    ['an invalid updatedAt', createJsonResponder({ updatedAt: 'now' })],
  ])('rejects %s', async (_name, respond) => {
    const { provider } = await startSpotServer(respond);

    await expect(provider.getSpot(['gold'], 'GBP')).rejects.toThrow('no valid quote');
  });

  it.each<[string, Responder]>([
    ['no response', () => undefined],
    ['an unfinished body', (response) => response.write('{')],
  ])('times out on %s', async (_name, respond) => {
    const { provider } = await startSpotServer(respond, { timeoutMs: 200 });

    await expect(provider.getSpot(['gold'], 'GBP')).rejects.toThrow('exceeded timeoutMs 200');
  });

  it('returns the quotes that arrived before the timeout', async () => {
    const { provider } = await startSpotServer(
      (response, body) => body.symbol !== 'XAG' && createJsonResponder()(response, body),
      { timeoutMs: 2000 },
    );

    expect((await provider.getSpot(METALS, 'GBP')).map(({ metal }) => metal)).toEqual([
      'gold',
      'platinum',
      'palladium',
    ]);
  });

  it('starts requests 1 s apart, across calls', async () => {
    const { provider } = await startSpotServer(undefined, { requestIntervalMs: undefined });
    const startTimes: number[] = [];
    jest.useFakeTimers({ now: 0 });
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => {
      startTimes.push(Date.now());
      return new Response(null, { status: 500 });
    });

    await Promise.allSettled([
      provider.getSpot(['gold', 'silver'], 'GBP'),
      provider.getSpot(['gold'], 'EUR'),
      jest.runAllTimersAsync(),
    ]);
    fetchSpy.mockRestore();
    jest.useRealTimers();

    expect(startTimes).toEqual([0, 1000, 2000]);
  });
});
