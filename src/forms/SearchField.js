import { useEffect, useState } from 'react';
import TextField from '../components/TextField';
import useAfterPause from '../hooks/useAfterPause';

/** Keeps its own text, so that a key redraws only the field. `onSearch` follows each pause. */
export default function SearchField({ onSearch, ...props }) {
  const [text, setText] = useState('');
  const settled = useAfterPause(text);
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
