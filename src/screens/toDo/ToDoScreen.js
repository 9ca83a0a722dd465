import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import RuledCard from '../../components/RuledCard';
import { useToDo } from '../../hooks/toDo';
import { useUser } from '../../stores/session';
import CorrectionBeingMoved from '../corrections/CorrectionBeingMoved';
import AssessButton from './AssessButton';
import EntryRow from './EntryRow';
import OutlookBar from './OutlookBar';

function Entries({ entries, fixing, setFixing }) {
  const { t } = useTranslation('toDo');
  const [showsOptional, setShowsOptional] = useState(() =>
    entries.some(({ optional, done }) => optional && done),
  );
  const listed = entries.filter(({ optional }) => !optional);
  const optional = entries.filter((entry) => entry.optional);
  const count = entries.filter(({ awaited }) => awaited).length;

  // The one being fixed keeps its place and what was typed, whatever becomes of it meanwhile.
  const isFixing = ({ correction }) => fixing && correction?.id === fixing.correction.id;
  const current = listed.find(isFixing)?.correction;
  const rows = listed
    .filter((entry) => !isFixing(entry))
    .map((entry, place) => (
      <EntryRow
        key={entry.key}
        entry={entry}
        onFix={fixing ? null : () => setFixing({ correction: entry.correction, place })}
      />
    ));
  const form = fixing && (
    <CorrectionBeingMoved
      key="fixing"
      correction={current ?? fixing.correction}
      isUnlisted={!current}
      status="fixed"
      onClose={() => setFixing(null)}
    />
  );
  const place = fixing?.place ?? 0;

  return (
    <>
      <AppText variant="cardTitle" level={2}>
        {count > 0 ? t('left', { count }) : t('noneLeft')}
      </AppText>
      {(fixing || rows.length > 0) && (
        <RuledCard>{[...rows.slice(0, place), form, ...rows.slice(place)]}</RuledCard>
      )}
      {optional.length > 0 && (
        <Button
          variant="secondary"
          icon={showsOptional ? 'chevron-up' : 'chevron-down'}
          label={t('optional', { number: optional.length })}
          aria-expanded={showsOptional}
          onPress={() => setShowsOptional(!showsOptional)}
        />
      )}
      {showsOptional && optional.length > 0 && (
        <RuledCard>
          {optional.map((entry) => (
            <EntryRow key={entry.key} entry={entry} />
          ))}
        </RuledCard>
      )}
      {entries.some(({ item }) => item) && <AppText variant="secondary">{t('noScore')}</AppText>}
    </>
  );
}

/** An operator's corrections, their way to eligibility and their consultant's advice, as one list. */
export default function ToDoScreen({ navigation }) {
  const { t } = useTranslation('toDo');
  const { premisesId } = useUser();
  const query = useToDo();
  const [fixing, setFixing] = useState(null);
  const list = hasData(query) ? query.data : null;
  const hasItems = list?.report && list.entries.some(({ item }) => item);
  const link = (label, route, id) => (
    <Button
      compact
      variant="quiet"
      label={label}
      onPress={() => navigation.navigate(route, { id })}
    />
  );

  return (
    <Page
      title={t('common:routes.ToDo')}
      narrow
      onRefresh={query.refetch}
      footer={hasItems && !fixing && <OutlookBar list={list} />}
    >
      <QueryState
        query={query}
        isEmpty={({ entries }) => entries.length === 0 && !fixing}
        empty={
          <EmptyState
            icon="check-circle"
            title={t('empty.title')}
            message={t('empty.message')}
            action={!list?.report && <AssessButton />}
          />
        }
      >
        {({ entries }) => <Entries {...{ entries, fixing, setFixing }} />}
      </QueryState>
      {list?.report && (
        <Row justify="space-between">
          {link(t('latestReport'), 'Report', list.report.id)}
          {link(t('allCorrections'), 'Corrections', premisesId)}
        </Row>
      )}
    </Page>
  );
}
