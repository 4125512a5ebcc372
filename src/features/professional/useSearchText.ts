import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text, once typing has paused. */
  query: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, query };
}
