import { useEffect, useState } from 'react';

import { SearchField } from './SearchField';

const DEBOUNCE_MS = 250;
const MAXIMUM_SEARCH_LENGTH = 100;

/**
 * Holds the typed text itself, so that a keystroke renders nothing else.
 * `onSearch`, which must be stable, gets the text once typing pauses.
 */
export function DebouncedSearchField({ onSearch, ...props }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [onSearch, text]);

  return (
    <SearchField
      value={text}
      onChangeText={setText}
      maxLength={MAXIMUM_SEARCH_LENGTH}
      {...props}
    />
  );
}
