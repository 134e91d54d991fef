import { screen } from '@testing-library/react-native';

import { buildHolding, buildSnapshot, type LedgerOverrides } from '@/dev/builders';
import { createStandIns } from '@/dev/standIns';

import { renderApp } from '../support/renderApp';

function renderOfflineReports(ledger: LedgerOverrides) {
  const services = createStandIns();
  services.spotProvider.mode = 'fail';
  return renderApp({
    url: '/reports',
    services,
    ledger: { holdings: [buildHolding()], ...ledger },
  });
}

describe('the value chart', () => {
  it.each([
    [[], /^No history yet/],
    [[buildSnapshot()], '£2,000.00 on 7 Jan 2027. The chart starts with a second day.'],
  ])('explains a history too short to draw (%#)', async (snapshots, expectedText) => {
    await renderOfflineReports({ snapshots });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("converts each day at that day's rate", async () => {
    const snapshots = [
      buildSnapshot({ date: '2027-01-01', fx: { EUR: 1.1 } }),
      buildSnapshot({ fx: { EUR: 1.2 } }),
    ];

    await renderOfflineReports({ snapshots, settings: { currency: 'EUR' } });

    expect(
      screen.getByLabelText(
        'Melt value went from €2,200.00 on 1 Jan 2027 to €2,400.00 on 7 Jan 2027.',
      ),
    ).toBeOnTheScreen();
  });
});
