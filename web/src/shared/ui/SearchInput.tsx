import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH } from '@senda/domain';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import classes from './SearchInput.module.css';

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  // Holds the text while the field has focus, since `value` follows only after the debounce.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      autoComplete="off"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<Search size={18} />}
      radius="xl"
      classNames={classes}
      value={typedText ?? value}
      onChange={event => {
        setTypedText(event.currentTarget.value);
        reportChange(event.currentTarget.value.trim());
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}
