import type { Metal } from '@/constants/metals';
import type { PieceForm } from '@/constants/pieces';
import { getLabelKey, normalizeSearchText, splitSearchTerms } from '@/utils/text';

import type { HoldingStatus, Position } from './positions';

/** The location key of a holding that has no location. */
export const NO_LOCATION_KEY = '';

/** `current` is every holding of which a piece is still held. */
export type StatusFilter = 'current' | 'all' | HoldingStatus;

/** An empty list matches every holding. */
export interface HoldingFilter {
  query: string;
  metals: Metal[];
  forms: PieceForm[];
  locationKeys: string[];
  status: StatusFilter;
  /** Matches only purchases that have no `spotAtPurchase`. */
  isPremiumUnknown: boolean;
}

export const DEFAULT_FILTER: HoldingFilter = {
  query: '',
  metals: [],
  forms: [],
  locationKeys: [],
  status: 'current',
  isPremiumUnknown: false,
};

export function getLocationKey({ holding }: Position): string {
  return holding.location === undefined ? NO_LOCATION_KEY : getLabelKey(holding.location);
}

export function hasUnknownPremium({ purchase }: Position): boolean {
  return purchase !== null && purchase.spotAtPurchase === undefined;
}

function matchesStatus({ status }: Position, filter: StatusFilter): boolean {
  if (filter === 'current') return status !== 'disposed';
  return filter === 'all' || filter === status;
}

/** Applies every criterion except `query`, which `searchPositions` applies. */
export function filterPositions(
  positions: Position[],
  filter: Omit<HoldingFilter, 'query'>,
): Position[] {
  const { metals, forms, locationKeys, status, isPremiumUnknown } = filter;
  return positions.filter(
    (position) =>
      matchesStatus(position, status) &&
      (metals.length === 0 || metals.includes(position.holding.metal)) &&
      (forms.length === 0 || forms.includes(position.holding.form)) &&
      (locationKeys.length === 0 || locationKeys.includes(getLocationKey(position))) &&
      (!isPremiumUnknown || hasUnknownPremium(position)),
  );
}

export interface SearchEntry {
  position: Position;
  text: string;
}

/** In stealth mode only names and years are indexed, since a match would confirm a hidden value. */
export function buildSearchIndex(positions: Position[], isStealth: boolean): SearchEntry[] {
  return positions.map((position) => {
    const { name, year = '', notes = '', serialNumber = '' } = position.holding;
    const privateText = isStealth
      ? ''
      : `${position.purchase?.dealer ?? ''} ${notes} ${serialNumber}`;
    return { position, text: normalizeSearchText(`${name} ${year} ${privateText}`) };
  });
}

/** Returns the positions that contain every term of `query`, in the order of `index`. */
export function searchPositions(index: SearchEntry[], query: string): Position[] {
  let matches = index;
  for (const term of splitSearchTerms(query)) {
    matches = matches.filter(({ text }) => text.includes(term));
  }
  return matches.map(({ position }) => position);
}
