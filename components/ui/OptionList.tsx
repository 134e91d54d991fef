import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { Option } from '@/utils/options';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            trailing={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'link' : 'track'}
                size={22}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </RowGroup>
  );
}
