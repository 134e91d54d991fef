import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { MAX_LABEL_LENGTH } from '@/constants/limits';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ onChange, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Input
      {...inputProps}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_LABEL_LENGTH}
      leading={<Icon icon={Search} color="muted" size={18} />}
      trailing={
        inputProps.value !== '' && (
          <IconButton icon={X} tone="plain" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
