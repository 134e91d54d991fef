import { buildOptions } from '@/utils/options';

export const PIECE_FORMS = ['coin', 'bar', 'round', 'jewellery', 'scrap', 'other'] as const;
export type PieceForm = (typeof PIECE_FORMS)[number];

export const PIECE_FORM_LABELS: Record<PieceForm, string> = {
  coin: 'Coin',
  bar: 'Bar',
  round: 'Round',
  jewellery: 'Jewellery',
  scrap: 'Scrap',
  other: 'Other',
};

export const PIECE_FORM_OPTIONS = buildOptions(PIECE_FORMS, PIECE_FORM_LABELS);
