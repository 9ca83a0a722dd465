import { useTranslation } from 'react-i18next';
import { textFieldsOf } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import TextField from '../../components/TextField';
import { problemText } from '../../utils/i18n/problems';
import BilingualField from './BilingualField';
import { staleLanguage, wordingIn } from './entries';

export default function EntryFields({ entry, problems = {}, onEdit }) {
  const { t } = useTranslation('checklists');
  const isBasic = entry.area === 'basic';
  const texts = textFieldsOf(entry.area);

  // Focus brings the first faulty field into view, however far down the list its item is.
  const focused = ['code', 'maxScore', ...texts].find((field) => problems[field]);

  const plain = (field) => ({
    autoFocus: field === focused,
    label: t(`fields.${field}`),
    value: entry[field],
    error: problems[field] && problemText(problems[field], { ns: 'checklists' }),
    onChange: (text) => onEdit((old) => ({ ...old, [field]: text })),
  });

  return (
    <Column gap="lg">
      {entry.isNew && (
        <TextField
          {...plain('code')}
          hint={t('codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {!isBasic && <TextField {...plain('maxScore')} inputMode="numeric" />}
      <AppText variant="secondary">{t('languagesHint')}</AppText>
      {texts.map((field) => (
        <BilingualField
          key={field}
          {...{ field, onEdit }}
          wording={wordingIn(entry, field)}
          stale={staleLanguage(entry, field)}
          problem={problems[field]}
          autoFocus={field === focused}
        />
      ))}
    </Column>
  );
}
