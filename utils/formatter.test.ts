import { createFormatter } from './formatter';

const options = { locale: 'en-GB', currency: 'GBP', displayUnit: 'ozt', isMasked: false } as const;
const formatter = createFormatter(options);

describe('createFormatter', () => {
  it.each([
    ['£1,234.56', formatter.formatMoney(123_456)],
    ['—', formatter.formatMoney(null)],
    ['Incomplete', formatter.formatTotal(null)],
    ['Unknown', formatter.formatGain(null)],
    ['−€5.00', formatter.formatSignedMoney(-500, 'EUR')],
    ['+£5.00', formatter.formatChange({ amount: 500, percent: null, currency: 'GBP' })],
    ['0.0%', formatter.formatSignedPercent(-0.01)],
    ['£39.5k', formatter.formatCompactMoney(3_950_000)],
    ['0.020\u00A0g', formatter.formatWeight(0.01998, 'g')],
    ['0.0006\u00A0ozt', formatter.formatWeight(0.01998)],
    ['0.00003\u00A0ozt', formatter.formatWeight(0.001)],
    ['0.9167', formatter.formatFineness(22 / 24)],
    ['0.99999', formatter.formatFineness(0.99999)],
    ['1 piece', formatter.formatCount(1, 'piece')],
  ])('formats %p', (expectedText, text) => {
    expect(text).toBe(expectedText);
  });

  it('hides a count of one behind a plural noun when masked', () => {
    expect(createFormatter({ ...options, isMasked: true }).formatCount(1, 'piece')).toBe(
      '•••• pieces',
    );
  });
});
