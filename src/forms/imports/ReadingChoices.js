import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { columnLetters, fieldsRead } from '../../../rules/imports/columns.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SelectField from '../../components/SelectField';

// By the names that the server's detector gives them.
const ENCODINGS = { 'EUC-KR': 'korean', 'UTF-8': 'unicode', 'windows-1252': 'western' };

function EncodingChoice({ encoding, onChange }) {
  const { t } = useTranslation('imports');
  const options = [...new Set([...Object.keys(ENCODINGS), encoding])].map((value) => ({
    value,
    label: ENCODINGS[value] ? t(`encodings.${ENCODINGS[value]}`) : value,
  }));
  return (
    <SelectField
      label={t('reading.encoding')}
      hint={t('reading.encodingHint')}
      {...{ options, onChange }}
      value={encoding}
    />
  );
}

/** How the server understood the `file`. `onChange` is given the choices that the lead changes. */
export default function ReadingChoices({ file, choices, onChange }) {
  const { t } = useTranslation('imports');
  const { encoding, sheet, otherSheets, headerRow, headers, columns } = file;
  const options = [
    { value: null, label: t('reading.noColumn') },
    ...headers.map((header, value) => ({ value, label: `${columnLetters(value)} · ${header}` })),
  ];
  const hints = { neighbourhood: t('reading.neighbourhoodHint') };
  return (
    <Card>
      <Section title={t('reading.title')}>
        <AppText variant="secondary">
          {t(sheet ? 'reading.sheetHeader' : 'reading.header', { sheet, row: headerRow })}
        </AppText>
        {otherSheets > 0 && (
          <Notice tone="attention">{t('reading.otherSheets', { count: otherSheets })}</Notice>
        )}
        {encoding && (
          <EncodingChoice encoding={encoding} onChange={(to) => onChange({ encoding: to })} />
        )}
        <Row gap="md" align="flex-start">
          {fieldsRead(choices.designated).map((field) => (
            <SelectField
              key={field}
              label={t(`fields.${field}`)}
              hint={hints[field]}
              options={options}
              value={columns[field] ?? null}
              onChange={(column) => onChange({ columns: { ...choices.columns, [field]: column } })}
              style={styles.field}
            />
          ))}
        </Row>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 240 } });
