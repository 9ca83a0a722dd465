import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countCharacters } from '../../../rules/text.js';
import { ITEM_TEXT_LIMIT } from '../../../rules/checklists/schemas.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { problemText } from '../../utils/i18n/problems';
import { vouchFor, withText } from './entries';

const SINGLE_LINE = ['section', 'title'];

/** One text of an item, in both languages. `onEdit` takes a function of the entry. */
export default function BilingualField({ field, wording, stale, problem, autoFocus, onEdit }) {
  const { t, i18n } = useTranslation('checklists');
  const labelIn = (language) => `${t(`fields.${field}`)} (${t(`languages.${language}`)})`;

  function errorIn(language) {
    const isShort = countCharacters(wording[language]) <= ITEM_TEXT_LIMIT;
    if (!problem || problem === 'staleTranslation') return undefined;
    if (problem === 'textTooLong' && isShort) return undefined;
    if (problem === 'required') return t('neededInOne');
    return problemText(problem, { ns: 'checklists', limit: ITEM_TEXT_LIMIT });
  }

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        {LANGUAGES.map((language) => (
          <TextField
            key={language}
            label={labelIn(language)}
            multiline={!SINGLE_LINE.includes(field)}
            autoFocus={autoFocus && language === (stale ?? i18n.language)}
            value={wording[language]}
            error={errorIn(language)}
            onChange={(text) => onEdit((old) => withText(old, field, language, text))}
            style={styles.half}
          />
        ))}
      </Row>
      {stale && (
        <Notice
          tone="attention"
          actions={
            <Button
              label={t('stillRight')}
              accessibilityLabel={`${t('stillRight')}: ${labelIn(stale)}`}
              variant="secondary"
              compact
              onPress={() => onEdit((old) => vouchFor(old, field))}
            />
          }
        >
          {t(`stale.${stale}`)}
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
