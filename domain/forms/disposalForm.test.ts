import { buildHolding, buildLedger, buildPurchase } from '@/dev/builders';
import { selectPositions } from '@/store/selectors';
import { FORM_CONTEXT, getErrorPaths } from '@/tests/support/formContext';

import { buildDisposalValues, createDisposalFormSchema, type DisposalValues } from './disposalForm';

const [position] = selectPositions(
  buildLedger({
    holdings: [buildHolding({ quantity: 2 })],
    purchases: [buildPurchase({ currency: 'USD' })],
  }),
);

function parseDisposal(changes: Partial<DisposalValues>, isStealth = false) {
  const context = { ...FORM_CONTEXT, isStealth, position, disposalId: 'new' };
  const values = { ...buildDisposalValues(context), proceeds: '600', ...changes };
  return createDisposalFormSchema(values, context).safeParse(values);
}

describe('the disposal form schema', () => {
  it.each([
    ['quantity', '3'],
    ['proceeds', '-1'],
    ['date', '2027-01-09'],
    ['date', '2025-03-13'],
  ])('reports an error under %s for %p', (fieldName, text) => {
    expect(getErrorPaths(parseDisposal({ [fieldName]: text }))).toEqual([fieldName]);
  });

  it.each(['gifted', 'lost'] as const)('has no proceeds when %s', (type) => {
    expect(parseDisposal({ type }).data?.proceeds).toBe(0);
  });

  it("records a gift in the purchase's currency when there is no rate", () => {
    expect(parseDisposal({ type: 'gifted' }).data?.currency).toBe('USD');
  });

  it('omits the held quantity from its message in stealth mode', () => {
    expect(parseDisposal({ quantity: '3' }, true).error?.issues[0].message).toBe(
      "That's more than you hold.",
    );
  });
});
