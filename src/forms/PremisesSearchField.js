import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../components/TextField';
import useAfterPause from '../hooks/useAfterPause';

/** Keeps its own text, so that a key redraws only the field. `onSearch` follows each pause. */
export default function PremisesSearchField({ onSearch, ...props }) {
  const { t } = useTranslation('premises');
  const [text, setText] = useState('');
  const settled = useAfterPause(text);
  useEffect(() => {
    onSearch(settled);
  }, [onSearch, settled]);

  return (
    <TextField
      label={t('search.label')}
      hideLabel
      placeholder={t('search.placeholder')}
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
