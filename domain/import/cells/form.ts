import type { PieceForm } from '@/constants/pieces';

const FORM_PATTERNS: [RegExp, PieceForm][] = [
  [/^other$/i, 'other'],
  [/\bscrap\b/i, 'scrap'],
  [
    /\b(jewel(le)?ry|rings?|chains?|necklaces?|bracelets?|bangles?|earrings?|pendants?|brooch)\b/i,
    'jewellery',
  ],
  [/\b(bars?|ingots?|barren)\b/i, 'bar'],
  [/\brounds?\b/i, 'round'],
  [
    /\b(coin|münze|sovereign|britannia|kr[uü]gerrand|maple|eagle|philharmonic|kangaroo|panda|libertad|dollar|franc)s?\b/i,
    'coin',
  ],
];

export function findPieceForm(text: string): PieceForm | undefined {
  return FORM_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}
