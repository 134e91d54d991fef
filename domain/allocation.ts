import { groups, sum } from 'd3-array';

import { METAL_LABELS } from '@/constants/metals';
import { PIECE_FORM_LABELS } from '@/constants/pieces';
import type { MinorUnits } from '@/types/primitives';

import { getLocationKey, NO_LOCATION_KEY, type HoldingFilter } from './holdingFilter';
import type { Position } from './positions';

const MAX_LOCATION_SHARE_COUNT = 6;

export type AllocationDimension = 'metal' | 'form' | 'location';

export interface AllocationShare {
  label: string;
  /** The value of the priced pieces; null if none has a price. */
  value: MinorUnits | null;
  /** True if any piece has no price. */
  isIncomplete: boolean;
  /** The criteria that select this share's holdings. */
  filter: Partial<HoldingFilter>;
}

function buildShare(
  label: string,
  positions: Position[],
  filter: Partial<HoldingFilter>,
): AllocationShare {
  const pricedPositions = positions.filter(({ meltValue }) => meltValue !== null);
  const value =
    pricedPositions.length > 0 ? sum(pricedPositions, ({ meltValue }) => meltValue) : null;
  return { label, value, isIncomplete: pricedPositions.length < positions.length, filter };
}

function compareShares(first: AllocationShare, second: AllocationShare): number {
  return (second.value ?? -1) - (first.value ?? -1);
}

/**
 * The smallest locations fold into "Other". Pieces without a location always have their own share.
 */
function allocateByLocation(positions: Position[]): AllocationShare[] {
  const positionsByKey = new Map(groups(positions, getLocationKey));

  function buildLocationShare(label: string, locationKeys: string[]): AllocationShare {
    return buildShare(
      label,
      locationKeys.flatMap((key) => positionsByKey.get(key) ?? []),
      { locationKeys },
    );
  }

  const shares = [...positionsByKey]
    .flatMap(([key, [{ holding }]]) =>
      holding.location ? buildLocationShare(holding.location, [key]) : [],
    )
    .sort(compareShares);
  if (shares.length > MAX_LOCATION_SHARE_COUNT) {
    const foldedShares = shares.splice(MAX_LOCATION_SHARE_COUNT - 1);
    shares.push(
      buildLocationShare(
        'Other',
        foldedShares.flatMap(({ filter }) => filter.locationKeys ?? []),
      ),
    );
  }
  if (positionsByKey.has(NO_LOCATION_KEY)) {
    shares.push(buildLocationShare('No location', [NO_LOCATION_KEY]));
  }
  return shares;
}

/** Divides the melt value of the held pieces, largest share first. */
export function calculateAllocation(
  positions: Position[],
  dimension: AllocationDimension,
): AllocationShare[] {
  const heldPositions = positions.filter(({ heldQuantity }) => heldQuantity > 0);
  switch (dimension) {
    case 'metal':
      return groups(heldPositions, ({ holding }) => holding.metal)
        .map(([metal, members]) => buildShare(METAL_LABELS[metal], members, { metals: [metal] }))
        .sort(compareShares);
    case 'form':
      return groups(heldPositions, ({ holding }) => holding.form)
        .map(([form, members]) => buildShare(PIECE_FORM_LABELS[form], members, { forms: [form] }))
        .sort(compareShares);
    case 'location':
      return allocateByLocation(heldPositions);
  }
}
