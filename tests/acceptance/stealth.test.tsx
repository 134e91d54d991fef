import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { buildDisposal, buildHolding, buildPurchase, buildSnapshot } from '@/dev/builders';

import { emitAppState, fillFields, pressControls, renderApp } from '../support/renderApp';

const records = {
  holdings: [
    buildHolding({
      quantity: 743,
      grossWeight: 61.37,
      weightUnit: 'g',
      stoneGrams: 1.93,
      location: 'Secret attic',
      serialNumber: 'Secret serial',
      notes: 'Secret note',
    }),
  ],
  purchases: [
    buildPurchase({
      price: 318_642_100,
      dealer: 'Secret dealer',
      spotAtPurchase: 2100,
      spotSource: 'manual',
    }),
  ],
  disposals: [buildDisposal({ quantity: 116, proceeds: 58_213_700 })],
  snapshots: [buildSnapshot({ spot: { gold: 2815.59 }, totalValue: 331_774_400 })],
};

/** The fake spot prices and their change, which stealth mode does not hide. */
const PUBLIC_FIGURES = /£(2,815\.59|33\.26|1,144\.72|749\.22)|^0\.0%$/g;
/** Any label above, quantity above, amount of money, percentage or weight. */
const PRIVATE_VALUE = /secret|\b(743|627|116|61\.37|1\.93)\b|£\d|\d%|\d (g|ozt)\b/i;
const TEXT_PROPS = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'value',
  'placeholder',
];

/** The catalogue lists published weights and reads nothing from the ledger. */
const PRIVATE_VALUE_BY_URL: Record<string, RegExp> = {
  '/catalogue': /secret|\b(743|627|116|61\.37)\b|£[\d,]+\./i,
};

function discoverRouteUrls() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(
      (filePath) => `/${filePath.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index|\.tsx/g, '')}`,
    )
    .map((url) => url.replace('[id]', 'holding-1').replace('[metal]', 'gold'));
}

function findPrivateTexts(pattern = PRIVATE_VALUE) {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) => [
      node.children.filter((child) => typeof child === 'string').join(''),
      ...TEXT_PROPS.map((name) => String(node.props[name] ?? '')),
    ])
    .filter((text) => pattern.test(text.replace(PUBLIC_FIGURES, '')));
}

function renderInStealth(url: string) {
  return renderApp({
    url,
    ledger: {
      ...records,
      settings: { stealth: true, ownerName: 'Secret owner', policyNumber: 'Secret policy' },
    },
  });
}

describe('acceptance check 8: stealth mode', () => {
  it.each(discoverRouteUrls())('leaves no private value on %s', async (url) => {
    await renderInStealth(url);

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(findPrivateTexts(PRIVATE_VALUE_BY_URL[url])).toEqual([]);
  });

  it.each([
    ['/holdings', ['Filters']],
    ['/reports', ['Location', 'Fine weight']],
    ['/holdings/new', [/^Add purchase details/]],
    ['/holdings/holding-1', ['Add another']],
    ['/holdings/holding-1', ['Delete holding']],
    ['/disposals', [/Sold ·/]],
    ['/insurance', ['Schedule options']],
    ['/scrap', ['Show', 'Portfolio']],
  ])('leaves no private value on %s after pressing %p', async (url, controlNames) => {
    await renderInStealth(url);

    await pressControls(...controlNames);

    expect(findPrivateTexts()).toEqual([]);
  });

  it.each([
    '/',
    '/holdings',
    '/holdings/holding-1',
    '/premiums',
    '/disposals',
    '/metals/gold',
    '/insurance',
  ])('finds private values on %s while it is off', async (url) => {
    await renderApp({ url, ledger: records });

    expect(findPrivateTexts()).not.toEqual([]);
  });

  it('clears a search for a dealer', async () => {
    await renderApp({ url: '/holdings', ledger: records });
    await fillFields({ 'Search holdings': 'Secret dealer' });

    await pressControls('Portfolio', 'Hide values', 'Holdings');

    expect(findPrivateTexts()).toEqual([]);
  });

  it('hides the scrap calculator again after a re-lock', async () => {
    await renderInStealth('/scrap');
    await pressControls('Show');

    await emitAppState('background', 'active');

    expect(screen.getByText('Stealth mode is on')).toBeOnTheScreen();
  });

  it('masks a subtotal after a tap on the pill', async () => {
    await renderApp({ ledger: records });

    await pressControls('Hide values');

    expect(screen.getByRole('button', { name: / fine/ })).toHaveTextContent('Gold•••• fine••••');
  });

  describe('with the lock off', () => {
    async function renderWithoutLock() {
      const services = await renderInStealth('/settings');
      await pressControls('Face ID lock');
      return services;
    }

    it('covers the app when it becomes inactive', async () => {
      await renderWithoutLock();

      await emitAppState('inactive');

      expect(screen.getByText('••••')).toBeOnTheScreen();
    });

    it('hides the app switcher preview', async () => {
      const { screenPrivacy } = await renderWithoutLock();

      expect(screenPrivacy.isPreviewHidden).toBe(true);
    });

    it('restores the preview when stealth mode ends', async () => {
      const { screenPrivacy } = await renderWithoutLock();

      await pressControls('Stealth mode');

      expect(screenPrivacy.isPreviewHidden).toBe(false);
    });
  });
});
