import { METALS, type Metal } from '@/constants/metals';

const METAL_PATTERNS: Record<Metal, RegExp> = {
  gold: /\b((gelb|wei(ß|ss)|rot|fein)?gold(barren|münze)?|x?au)(?![a-z])/i,
  silver: /\b(silver|sterling|(fein)?silber(barren|münze)?|argent|x?ag)(?![a-z])/i,
  platinum: /\b(platinum|platine?|x?pt)(?![a-z])/i,
  palladium: /\b(palladium|x?pd)(?![a-z])/i,
};

const COATING =
  /plated|filled|deposited|vermeil|vergoldet|versilbert|doublé|\b(epns|gp|gf|hge|gep|rgp|clad|metal core|rolled gold|(gold|silver)[ -]?(plate|tone))\b/i;
export const BASE_METAL = /\b(copper|kupfer|brass|bronze|steel|pewter)\b/i;
const BASE_ALLOY = /\b(nickel[ -]silver|nordic[ -]gold)\b|^german silver$/i;

/** True if `text` describes a coating, or a base alloy that is named after a precious metal. */
export function isImitation(text: string): boolean {
  return COATING.test(text) || BASE_ALLOY.test(text);
}

/**
 * Returns the precious metal that `text` names by word, symbol or code, if there is exactly one.
 */
export function findMetal(text: string): Metal | undefined {
  const metals = METALS.filter((metal) => METAL_PATTERNS[metal].test(text));
  return metals.length === 1 ? metals[0] : undefined;
}

/** In a name, "Silver Jubilee" is an occasion and "AU" is a grade. */
export function findMetalInName(name: string): Metal | undefined {
  return findMetal(
    name.replace(/\b(silver|gold|platinum) (jubilee|anniversary)|\b(au|ag|pt|pd)(?![a-z])/gi, ''),
  );
}
