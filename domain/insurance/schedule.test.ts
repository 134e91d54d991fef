import {
  buildDisposal,
  buildHolding,
  buildLedger,
  buildPurchase,
  buildQuote,
  buildSnapshot,
  TEST_NOW,
  type LedgerOverrides,
} from '@/dev/builders';
import { createFormatter } from '@/utils/formatter';

import { buildSchedule, DEFAULT_SCHEDULE_OPTIONS, type ScheduleOptions } from './schedule';
import { renderSchedule } from './scheduleHtml';

const formatter = createFormatter({
  locale: 'en-GB',
  currency: 'GBP',
  displayUnit: 'ozt',
  isMasked: false,
});

function createSchedule(overrides: LedgerOverrides = {}, options: Partial<ScheduleOptions> = {}) {
  const ledger = buildLedger({
    holdings: [buildHolding({ location: 'Attic' })],
    purchases: [buildPurchase({ dealer: 'Harbour' })],
    quotes: [buildQuote()],
    ...overrides,
  });
  const schedule = buildSchedule(ledger, { ...DEFAULT_SCHEDULE_OPTIONS, ...options }, TEST_NOW);
  return { ...schedule, ...renderSchedule(schedule, { formatter, spotFormatter: formatter }) };
}

describe('the insurance schedule', () => {
  it('prints neither location nor purchase by default', () => {
    expect(createSchedule().html).not.toMatch(/Attic|Harbour|£500/);
  });

  it.each([
    [{ hasLocations: true }, 'Attic'],
    [{ hasPurchases: true }, 'Cost £500.00'],
  ])('with %p prints %p', (options, expectedText) => {
    expect(createSchedule({}, options).html).toContain(expectedText);
  });

  it('covers only the chosen locations', () => {
    const holdings = [
      buildHolding({ location: 'Attic' }),
      buildHolding({ id: 'other', location: 'Bank' }),
    ];

    expect(createSchedule({ holdings }, { locationKeys: ['bank'] }).positions).toMatchObject([
      { holding: { id: 'other' } },
    ]);
  });

  it('escapes every text that the user wrote', () => {
    const text = '<i>&"';
    const ledger = {
      holdings: [buildHolding({ name: text, serialNumber: text, location: text })],
      purchases: [buildPurchase({ dealer: text })],
      settings: { ownerName: text, policyNumber: text },
    };

    expect(
      createSchedule(ledger, { hasLocations: true, hasPurchases: true }).html.match(
        /&lt;i&gt;&amp;&quot;/g,
      ),
    ).toHaveLength(6);
  });

  it.each([
    [[], 'Incomplete'],
    [[buildQuote({ isManual: true })], "Owner's price"],
    [[buildQuote({ fetchedAt: '2027-01-01T00:00:00.000Z' })], 'Stale'],
  ])('marks a price that needs it (%#)', (quotes, expectedMark) => {
    expect(createSchedule({ quotes }).html).toContain(expectedMark);
  });

  it('states that an earlier day leaves out an undated holding', () => {
    const ledger = { purchases: [], snapshots: [buildSnapshot({ date: '2025-01-01' })] };

    expect(createSchedule(ledger, { pastDate: '2025-01-01' }).html).toContain(
      'Leaves out 1 holding with no purchase date',
    );
  });

  it('numbers every page', () => {
    const holdings = Array.from({ length: 70 }, (_, index) => buildHolding({ id: String(index) }));

    expect(createSchedule({ holdings }).html.match(/Page \d of \d/g)).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it("values what was held on an earlier day at that day's prices", () => {
    const ledger = {
      holdings: [
        buildHolding({ quantity: 3 }),
        buildHolding({ id: 'later', createdAt: '2026-12-01T12:00:00.000Z' }),
      ],
      disposals: [
        buildDisposal({ date: '2026-01-01' }),
        buildDisposal({ id: 'theft', date: '2026-11-03', quantity: 2 }),
      ],
      snapshots: [buildSnapshot({ date: '2026-11-02', spot: { gold: 1500 } })],
    };

    expect(createSchedule(ledger, { pastDate: '2026-11-02' }).totals.meltValue).toBe(300_000);
  });
});
