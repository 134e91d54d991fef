import { screen } from '@testing-library/react-native';

import { buildHolding, buildSnapshot } from '@/dev/builders';

import {
  fillFields,
  getSharedText,
  pickDate,
  pressControls,
  renderApp,
} from '../support/renderApp';

const ledger = {
  holdings: [buildHolding({ location: 'Home safe' })],
  snapshots: [buildSnapshot({ date: '2027-01-02' })],
};

describe('acceptance check 9: CSV export', () => {
  it('has no location by default', async () => {
    const services = await renderApp({ url: '/settings/export', ledger });

    await pressControls(/^Holdings and purchases/);

    expect(getSharedText(services)).not.toMatch(/Location|Home safe/);
  });

  it('has the location column once the toggle is on', async () => {
    const services = await renderApp({ url: '/settings/export', ledger });

    await pressControls('Include locations', /^Holdings and purchases/);

    expect(getSharedText(services)).toMatch(/,Location,.*,Home safe,/s);
  });
});

describe('the insurance schedule', () => {
  it('prints a PDF named for the valuation date', async () => {
    const { printer } = await renderApp({ url: '/insurance', ledger });

    await pressControls('Print');

    expect(printer.printedUris).toEqual(['insurance-schedule-2027-01-08.pdf']);
  });

  it('shares real figures in stealth mode', async () => {
    const services = await renderApp({
      url: '/insurance',
      ledger: { ...ledger, settings: { stealth: true } },
    });

    await pressControls('Share PDF');

    expect(getSharedText(services)).toContain('<td>1.000\u00A0ozt</td><td>£2,815.59</td>');
  });

  it('previews the policy number', async () => {
    await renderApp({ url: '/insurance', ledger });
    await pressControls('Schedule options');
    await fillFields({ 'Policy number': 'HP-204' });

    await pressControls('Done');

    expect(screen.getByLabelText('Schedule preview')).toHaveTextContent(/Policy number: HP-204/);
  });

  it('uses the last recorded day up to the chosen date', async () => {
    await renderApp({ url: '/insurance', ledger });
    await pressControls('Schedule options');

    await pickDate(/^Valuation date/, '2027-01-05');

    expect(screen.getByLabelText('Schedule preview')).toHaveTextContent(/Valued on 2 January 2027/);
  });
});
