import { screen } from '@testing-library/react-native';

import { readFixture } from '@/dev/readFixture';

import { getStoredLedger, pressControls, renderApp } from '../support/renderApp';

const ANSWER_TAPS = [/^3 April 2024/, 'The whole row', 'Continue'];

async function pickSheet(bytes = readFixture('import/own-sheet.csv'), stealth = false) {
  const services = await renderApp({ ledger: { settings: { stealth } } });
  services.files.fileToPick = { name: 'stack.csv', bytes };
  await pressControls('Import a spreadsheet', 'Choose a spreadsheet');
  return services;
}

describe('importing a spreadsheet', () => {
  it('cannot continue past an open question', async () => {
    await pickSheet();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('lists a skipped row with its line number', async () => {
    await pickSheet();

    await pressControls(...ANSWER_TAPS, /^Skipped/);

    expect(screen.getByText('Line 7 · Tea tray')).toBeOnTheScreen();
  });

  it.each([
    [[], 0],
    [['Import'], 4],
    [['Import', 'Undo'], 0],
  ])('after pressing %p in the review stores %i holdings', async (controlNames, expectedCount) => {
    const services = await pickSheet();

    await pressControls(...ANSWER_TAPS, ...controlNames);

    expect((await getStoredLedger(services)).holdings).toHaveLength(expectedCount);
  });

  it('reads a column that the user maps', async () => {
    await pickSheet(Buffer.from('Name,Metal,Scale reading,Purity\nChain,Gold,24 g,375'));

    await pressControls('Columns', /^Scale reading/, 'Gross weight', 'Continue');

    expect(screen.getByText('1 piece · 9.00 g fine')).toBeOnTheScreen();
  });

  it('masks the review in stealth mode', async () => {
    await pickSheet(Buffer.from('Name,Metal,Weight,Purity\nChain,Gold,24 g,375'), true);

    expect(screen.getByText('•••• pieces · •••• fine')).toBeOnTheScreen();
  });

  it('names the cause of a refused file', async () => {
    await pickSheet(Buffer.from('%PDF-1.7'));

    expect(screen.getByText(/^This is a PDF/)).toBeOnTheScreen();
  });
});
