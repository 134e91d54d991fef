import fc from 'fast-check';

import { BRITISH_REGION, GERMAN_REGION } from '@/dev/regions';
import { arbitraryCellText } from '@/tests/support/arbitraries';

import { formatNumberInput, parseAmountInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['7.988', 7.988],
    ['7,98', 7.98],
    ['0,925', 0.925],
    ['.900', 0.9],
    [' 12. ', 12],
    ['1,250.50', 1250.5],
    ['1,250,000', 1_250_000],
    ['-5', -5],
  ])('reads %p as %p in Britain', (text, value) => {
    expect(parseNumberInput(text, BRITISH_REGION)).toEqual({ ok: true, value });
  });

  it.each([
    ['7,988', 7.988],
    ['0.925', 0.925],
    ['1.250,50', 1250.5],
  ])('reads %p as %p in Germany', (text, value) => {
    expect(parseNumberInput(text, GERMAN_REGION)).toEqual({ ok: true, value });
  });

  it.each([
    ['1,250', BRITISH_REGION, '1250 or 1.250'],
    ['7.988', GERMAN_REGION, '7988 or 7,988'],
  ])('states both readings of the ambiguous %p', (text, region, readings) => {
    expect(parseNumberInput(text, region)).toEqual({
      ok: false,
      message: expect.stringContaining(readings),
    });
  });

  it.each(['1e3', '12abc', '1.2.3', '.', '-', '0x10', 'Infinity', '1 2', '9'.repeat(400)])(
    'refuses %p',
    (text) => {
      expect(parseNumberInput(text, BRITISH_REGION).ok).toBe(false);
    },
  );

  it('returns a finite number or a message for any text', () => {
    fc.assert(
      fc.property(arbitraryCellText, (text) => {
        const result = parseNumberInput(text, BRITISH_REGION);
        expect(result.ok ? Number.isFinite(result.value) : result.message !== '').toBe(true);
      }),
    );
  });

  it('reads back the text of formatNumberInput', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 1e-9, max: 1e9, noNaN: true }),
        fc.constantFrom(BRITISH_REGION, GERMAN_REGION),
        (value, region) => {
          expect(parseNumberInput(formatNumberInput(value, region), region)).toEqual({
            ok: true,
            value,
          });
        },
      ),
    );
  });
});

describe('parseAmountInput', () => {
  it('returns integer minor units', () => {
    expect(parseAmountInput('19.99', BRITISH_REGION)).toEqual({ ok: true, value: 1999 });
  });

  it.each(['19.999', '1.250'])('refuses the three decimals of %p', (text) => {
    expect(parseAmountInput(text, BRITISH_REGION).ok).toBe(false);
  });
});
