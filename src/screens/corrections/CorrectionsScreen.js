import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mostPressingFirst } from '../../../rules/corrections/moves.js';
import AppText from '../../components/AppText';
import MoreButton from '../../components/MoreButton';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PillTabs from '../../components/PillTabs';
import QueryState from '../../components/QueryState';
import CorrectionCard from '../../forms/components/corrections/CorrectionCard';
import { useCorrections } from '../../hooks/corrections';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import ExportButton from '../exports/ExportButton';
import CorrectionBeingMoved from './CorrectionBeingMoved';

const STATES = ['current', 'closed'];

export default function CorrectionsScreen({ route }) {
  const { t } = useTranslation('corrections');
  const { role } = useUser();
  const [state, setState] = useState('current');
  const [move, setMove] = useState(null);
  const { data: premises } = usePremises(route.params.id);
  const query = useCorrections(route.params.id, state);
  const listed = state === 'current' ? mostPressingFirst(query.items, role) : query.items;
  // The one being written about stays, with what was typed, even if it leaves the list meanwhile.
  const isUnlisted = move && !listed.some(({ id }) => id === move.correction.id);
  const corrections = isUnlisted ? [move.correction, ...listed] : listed;
  const cardOf = (correction) =>
    move?.correction.id === correction.id ? (
      <CorrectionBeingMoved
        key={correction.id}
        {...{ correction, isUnlisted }}
        status={move.status}
        onClose={() => setMove(null)}
      />
    ) : (
      <CorrectionCard
        key={correction.id}
        correction={correction}
        onMove={move ? null : (status) => setMove({ correction, status })}
      />
    );

  const tabs = (
    <PillTabs
      label={t('states')}
      tabs={STATES.map((value) => ({ value, label: t(`state.${value}`) }))}
      value={state}
      onChange={setState}
    />
  );
  const empty = (
    <EmptyState
      icon="check-circle"
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`)}
    />
  );

  return (
    <Page
      title={t('common:routes.Corrections')}
      actions={
        <ExportButton names={['corrections']} filters={{ premisesId: route.params.id, state }} />
      }
      narrow
      toolbar={!move && tabs}
      onRefresh={query.refetch}
    >
      <AppText variant="cardTitle" level={2}>
        {premises?.name ?? t(`state.${state}`)}
      </AppText>
      <QueryState query={query} isEmpty={() => corrections.length === 0} empty={empty}>
        {() => (
          <>
            {corrections.map(cardOf)}
            <MoreButton query={query} />
            <AppText variant="secondary">{t('unchanged')}</AppText>
          </>
        )}
      </QueryState>
    </Page>
  );
}
