import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Checkbox from '../../../components/Checkbox';
import Column from '../../../components/Column';
import DocumentSheet from '../../../components/DocumentSheet';
import EmptyState from '../../../components/EmptyState';
import { spacing } from '../../../theme';
import { problemsIn } from '../../../utils/i18n/reports/items';
import useWideScreen from '../../../hooks/useWideScreen';
import { ItemCard, ItemTableHeader, ItemTableRow } from './ItemRows';

const countRows = (groups) => groups.reduce((count, { rows }) => count + rows.length, 0);

function Group({ title, rows, wide }) {
  return (
    <Column>
      <AppText variant="cardTitle" level={3}>
        {title}
      </AppText>
      {wide ? (
        <View role="table" aria-label={title}>
          <ItemTableHeader />
          {rows.map((row) => (
            <ItemTableRow key={row.item.code} row={row} />
          ))}
        </View>
      ) : (
        rows.map((row) => <ItemCard key={row.item.code} row={row} />)
      )}
    </Column>
  );
}

/** The wizard's read-only twin: a sheet with ruled tables, whose rows stack as cards on phones. */
export default function ReportDocument({ words }) {
  const { t } = useTranslation('reports');
  const wide = useWideScreen();
  const [problemsOnly, setProblemsOnly] = useState(words.problems.length > 0);
  const problems = problemsIn(words.groups);
  const groups = problemsOnly ? problems : words.groups;
  const counts = { count: countRows(problems), total: countRows(words.groups) };

  return (
    <DocumentSheet
      title={words.title}
      fields={words.fields}
      controls={
        <Checkbox
          asSwitch
          label={t('items.problemsOnly')}
          description={t('items.problemCount', counts)}
          value={problemsOnly}
          onChange={setProblemsOnly}
          style={styles.switch}
        />
      }
    >
      {groups.map(({ key, ...group }) => (
        <Group key={key} {...group} wide={wide} />
      ))}
      {problemsOnly && counts.count === 0 && (
        <EmptyState icon="check-circle" title={t('items.noProblems')} />
      )}
      <AppText variant="caption">{t('items.guidanceOnly')}</AppText>
    </DocumentSheet>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
