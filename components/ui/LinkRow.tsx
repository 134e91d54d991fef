import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  onPress: () => void;
}

export function LinkRow({ icon, value, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      leading={<RoundIcon icon={icon} />}
      trailing={
        value && (
          <Text variant="paragraph" tone="muted">
            {value}
          </Text>
        )
      }
      hasChevron
      {...rowProps}
    />
  );
}
