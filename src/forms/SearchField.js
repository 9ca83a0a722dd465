import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import TextField from '../components/TextField';

const TYPING_PAUSE_MS = 150;

/** Keeps its own text, so that a key redraws only the field. `onSearch` follows each pause. */
export default function SearchField({ onSearch, ...props }) {
  const [text, setText] = useState('');
  const [settled] = useDebounce(text, TYPING_PAUSE_MS);
  useEffect(() => {
    onSearch(settled);
  }, [onSearch, settled]);

  return (
    <TextField
      hideLabel
      icon="search"
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={setText}
      {...props}
    />
  );
}
