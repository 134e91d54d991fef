import { fireEvent, screen } from '@testing-library/react-native';

import { buildHolding, buildPurchase, buildSnapshot } from '@/dev/builders';

import {
  advanceTime,
  fillFields,
  getStoredLedger,
  pickDate,
  pressControls,
  renderApp,
} from '../support/renderApp';

const RING_FIELDS = { Name: 'Ring', 'Gross weight, each': '10', Purity: '22', 'Stones, each': '1' };
const SOVEREIGN_TAPS = ['Add your first piece', /^Choose from the catalogue/, /^Sovereign$/];

describe('acceptance check 2: catalogue fill', () => {
  it.each([
    ['Gross weight, each', '7.98'],
    ['Purity', '0.9167'],
  ])('fills "%s" with %s', async (label, expectedText) => {
    await renderApp();

    await pressControls(...SOVEREIGN_TAPS);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  it('displays a fine weight of 7.32 g', async () => {
    await renderApp();

    await pressControls(...SOVEREIGN_TAPS);

    expect(screen.getByText('7.32 g')).toBeOnTheScreen();
  });

  it('lists the sovereign after a fourth tap', async () => {
    await renderApp();

    await pressControls(...SOVEREIGN_TAPS, 'Save');

    expect(screen.getByText('1 holding · £662.20')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: karat entry', () => {
  it('displays 8.25 g for a 22 ct ring of 10 g with 1 g of stones', async () => {
    await renderApp({ url: '/holdings/new' });

    await fillFields(RING_FIELDS);

    expect(screen.getByText('8.25 g')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: premium', () => {
  async function enterPurchase() {
    await renderApp({
      url: '/holdings/holding-1/edit',
      ledger: { holdings: [buildHolding()], snapshots: [buildSnapshot({ spot: { gold: 450 } })] },
    });
    await pressControls(/^Add purchase details/);
    await pickDate(/^Date/, '2027-01-07');
    await fillFields({ Price: '500', Postage: '10', VAT: '0' });
  }

  it('displays 60 (13.3%) in the form', async () => {
    await enterPurchase();

    expect(screen.getByText('£60.00 (13.3%)')).toBeOnTheScreen();
  });

  it('displays 60 (13.3%) on the saved holding', async () => {
    await enterPurchase();

    await pressControls('Save', /^Gold coin/);

    expect(screen.getByText('£60.00 (13.3%)')).toBeOnTheScreen();
  });
});

describe('the holding form', () => {
  async function renderFilledForm() {
    const services = await renderApp({ url: '/holdings/new' });
    await fillFields(RING_FIELDS);
    return services;
  }

  it('stores a holding that survives a restart', async () => {
    const services = await renderFilledForm();
    await pressControls('Save');
    screen.unmount();

    await renderApp({ services, url: '/holdings' });

    expect(screen.getByText('Ring')).toBeOnTheScreen();
  });

  it('ignores a second tap on Save', async () => {
    const services = await renderFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect((await getStoredLedger(services)).holdings).toHaveLength(1);
  });

  it('displays the error of an invalid field', async () => {
    await renderFilledForm();
    await fillFields({ 'Stones, each': '11' });

    await pressControls('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("Stones can't weigh more than the piece.");
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      const { storage } = await renderFilledForm();
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));
      await pressControls('Save');
    });

    it('reports the failure', () => {
      expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    });

    it('keeps the input', () => {
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ring');
    });
  });

  it('asks before discarding changes', async () => {
    await renderFilledForm();

    await pressControls('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('fills a used location in one tap', async () => {
    await renderApp({
      url: '/holdings/new',
      ledger: { holdings: [buildHolding({ location: 'Home safe' })] },
    });

    await pressControls('Home safe');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Home safe');
  });

  it('clears a typed spot when the purchase date changes', async () => {
    const purchases = [buildPurchase({ spotAtPurchase: 450, spotSource: 'manual' })];
    await renderApp({
      url: '/holdings/holding-1/edit',
      ledger: { holdings: [buildHolding()], purchases },
    });

    await pickDate(/^Date/, '2024-05-01');

    expect(screen.getByLabelText('Spot on the day')).toHaveDisplayValue('');
  });

  it('keeps importHash through an edit', async () => {
    const services = await renderApp({
      url: '/holdings/holding-1/edit',
      ledger: { holdings: [buildHolding({ importHash: 'abc-1' })] },
    });
    await fillFields({ Name: 'Renamed' });

    await pressControls('Save');

    expect((await getStoredLedger(services)).holdings).toMatchObject([
      { name: 'Renamed', importHash: 'abc-1' },
    ]);
  });
});
