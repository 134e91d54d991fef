import { METAL_OPTIONS, type Metal } from '@/constants/metals';

import type { Purity } from '../../forms/weightForm';
import { BASE_METAL, findMetal, findMetalInName, isImitation } from '../cells/metal';
import { arePuritiesClose, findPurityInName, KARAT_MARK, parsePurityCell } from '../cells/purity';
import { SkippedRowError } from '../sheet';
import { getColumn, readCell, readText, rejectCell, type Row } from './rowReader';

export function assertSolidMetal(row: Row, name: string): void {
  // In Cupel's own export the name is free text, which can mention plating without being plated.
  if (readCell(row, 'holdingId')) return;
  const descriptions = [
    name,
    readText(row, 'metal'),
    readText(row, 'purity'),
    readText(row, 'karat'),
    readText(row, 'form'),
  ];
  if (descriptions.some((text) => text && isImitation(text))) {
    throw new SkippedRowError('It is plated, filled or a base alloy, not solid precious metal.');
  }
}

/** Returns the metal from its own cell, or else from whichever other part of the row names it. */
export function findRowMetal(row: Row, name: string): Metal | undefined {
  const metalCell = readCell(row, 'metal');
  if (metalCell !== undefined) {
    return (
      findMetal(String(metalCell)) ??
      rejectCell(row, 'metal', "isn't solid gold, silver, platinum or palladium")
    );
  }
  const formText = readText(row, 'form') ?? '';
  const purityText = readText(row, 'purity') ?? '';
  const section = row.section ?? '';
  if ([name, formText, section].some((text) => BASE_METAL.test(text))) {
    throw new SkippedRowError('It is a base metal.');
  }

  const namedMetal = findMetal(formText) ?? findMetal(purityText) ?? findMetalInName(name);
  if (namedMetal) return namedMetal;
  if (KARAT_MARK.test(purityText) || readCell(row, 'karat')) return 'gold';
  if (/[1-9]/.test(readText(row, 'fineSilverWeight') ?? '')) return 'silver';
  return (
    findMetal(section) ?? findMetal(getColumn(row, 'fineWeight').header.replace(/agw/i, 'gold'))
  );
}

export function askMetal(row: Row, name: string): Metal {
  const answer = row.context.getAnswer<Metal | 'skip'>(
    'metal',
    getColumn(row, 'metal').header,
    () => ({
      prompt: `Some rows name no metal${name && `, such as “${name}”`}. What are they?`,
      options: [
        ...METAL_OPTIONS,
        { value: 'skip', label: 'They differ', description: 'Skip those rows' },
      ],
    }),
  );
  if (answer === 'skip') throw new SkippedRowError('It names no metal.');
  return answer;
}

function readPurityField(row: Row, field: 'karat' | 'purity', metal: Metal): Purity | undefined {
  const cell = readCell(row, field);
  return cell === undefined
    ? undefined
    : (parsePurityCell(cell, metal) ?? rejectCell(row, field, `isn't a purity of ${metal}`));
}

/**
 * Without a purity cell, the metal cell or the name can hold it, as in "Silver (.500)" or "9ct
 * chain".
 */
export function readPurity(row: Row, name: string, metal: Metal): Purity | undefined {
  const karatPurity = readPurityField(row, 'karat', metal);
  const purity = readPurityField(row, 'purity', metal);
  if (karatPurity && purity && !arePuritiesClose(karatPurity, purity)) {
    rejectCell(row, 'karat', 'disagrees with the purity');
  }
  // Any text after the first bracket lists the rest of the alloy.
  const [composition] = (readText(row, 'metal') ?? '').split(')');
  return (
    karatPurity ?? purity ?? parsePurityCell(composition, metal) ?? findPurityInName(name, metal)
  );
}
