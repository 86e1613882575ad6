import type { ReactNode } from 'react';
import { Button } from './Button';
import { Input } from './form/Input';
import { Icon } from './Icon';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  return (
    <Input
      onPage
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" />}
      after={
        value !== '' && (
          <Button look="link" label="Clear" className="px-3" onPress={() => onChange('')} />
        )
      }
    />
  );
}
