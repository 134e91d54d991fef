import { compareText, getLabelKey } from '@/utils/text';

/** Returns each distinct dealer or location in its first spelling, most used first. */
export function listDistinctLabels(labels: (string | undefined)[]): string[] {
  const usagesByKey = new Map<string, { label: string; useCount: number }>();
  for (const label of labels) {
    if (label === undefined) continue;
    const key = getLabelKey(label);
    const usage = usagesByKey.get(key);
    if (usage) usage.useCount += 1;
    else usagesByKey.set(key, { label: label.trim(), useCount: 1 });
  }
  return [...usagesByKey.values()]
    .sort(
      (first, second) => second.useCount - first.useCount || compareText(first.label, second.label),
    )
    .map(({ label }) => label);
}
