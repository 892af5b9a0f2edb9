import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

/** Returns props for a SearchBar, and the trimmed text once typing pauses. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  const [searchText] = useDebounce(value.trim(), DEBOUNCE_MS);
  return { searchText, inputProps: { value, onChangeText } };
}
