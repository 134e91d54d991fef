export const DISPOSAL_TYPES = ['sold', 'gifted', 'melted', 'lost'] as const;
export type DisposalType = (typeof DISPOSAL_TYPES)[number];

export const DISPOSAL_TYPE_LABELS: Record<DisposalType, string> = {
  sold: 'Sold',
  gifted: 'Gifted',
  melted: 'Melted',
  lost: 'Lost or stolen',
};

export const DISPOSAL_TYPES_WITH_PROCEEDS: readonly DisposalType[] = ['sold', 'melted'];

/** First day of the disposal log's year, as `MM-DD`. */
export const YEAR_STARTS = ['01-01', '04-06', '07-01'] as const;
export type YearStart = (typeof YEAR_STARTS)[number];
