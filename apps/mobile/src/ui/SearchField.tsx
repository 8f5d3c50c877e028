import { MAX_PLACE_QUERY } from '@car-meet-map/contract/places';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { IconButton } from './Button';
import { Field, VERBATIM } from './Field';
import { CloseIcon, SearchIcon } from './icons';

const TYPING_PAUSE_MS = 150;

/** The text as it stood at the last pause in typing. Emptying it counts at once. */
export function useSettledText(typed: string): string {
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

interface Search {
  q: string;
  clear(): void;
  control: Control<{ text: string }>;
}

export function useSearch(): Search {
  const { control, reset } = useForm({ defaultValues: { text: '' } });
  return { control, clear: () => reset(), q: useSettledText(useWatch({ control, name: 'text' })) };
}

export function SearchField({ label, search }: { label: string; search: Search }): ReactNode {
  return (
    <Field
      control={search.control}
      name="text"
      label={label}
      placeholder={label}
      icon={SearchIcon}
      maxLength={MAX_PLACE_QUERY}
      enterKeyHint="search"
      accessory={
        search.q !== '' && (
          <IconButton plain icon={CloseIcon} label="Clear the search" onPress={search.clear} />
        )
      }
      {...VERBATIM}
    />
  );
}
