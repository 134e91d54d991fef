import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import type { Formatter } from '@/utils/formatter';

import { Badge } from './Badge';
import { getGainTone } from './gainTone';

const TREND_ICONS = { gain: TrendingUp, loss: TrendingDown, foreground: undefined };

export function TrendPill({
  percent,
  formatter,
}: {
  percent: number;
  formatter: Formatter;
}): ReactElement {
  const tone = getGainTone(Number(percent.toFixed(1)), formatter);
  return (
    <Badge label={formatter.formatSignedPercent(percent)} tone={tone} icon={TREND_ICONS[tone]} />
  );
}
