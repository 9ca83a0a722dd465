import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import TextField from '../components/TextField';

const TYPING_PAUSE_MS = 150;

/** Keeps its own text, so that a key redraws only the field. `onSearch` follows each pause. */
export default function SearchField({ initialText = '', onSearch, ...props }) {
  const [text, setText] = useState(initialText);
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  function type(typed) {
    setText(typed);
    search(typed);
  }

  return (
    <TextField
      hideLabel
      icon="search"
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={type}
      onSubmitEditing={search.flush}
      {...props}
    />
  );
}
