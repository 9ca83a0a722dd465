import { useTranslation } from 'react-i18next';
import { formatBizRegNo } from '../../../rules/text.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { TableHeader, TableRow } from '../../components/Table';
import VerdictChip from '../../forms/components/reports/VerdictChip';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { VERDICT_TONES } from '../../utils/i18n/reports/verdictTones';
import PremisesChips from './PremisesChips';
import { latestResults } from './results';

const WORST_FIRST = ['ineligible', 'eligibleAfterCorrection', 'eligible'];

function Identity({ premises, inTable }) {
  const details = [formatBizRegNo(premises.bizRegNo), premises.address || premises.category];
  return (
    <Column gap="xs">
      <AppText variant={inTable ? undefined : 'cardTitle'} bold>
        {premises.name}
      </AppText>
      <AppText variant="secondary">{details.filter(Boolean).join(inTable ? '\n' : ' · ')}</AppText>
    </Column>
  );
}

function Scores({ premises }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  const results = latestResults(premises);
  if (results.length === 0) return <AppText variant="secondary">{t('notAssessed')}</AppText>;
  // Keyed by place, so that a recycled row keeps its parts mounted.
  return results.map(({ total, verdict, type, submittedAt }, place) => (
    <Row key={place}>
      <AppText bold>{total}</AppText>
      <VerdictChip verdict={verdict} />
      <AppText variant="secondary">
        {wholeDates(`${t(`common:assessmentType.${type}`)} · ${format.date(submittedAt)}`)}
      </AppText>
    </Row>
  ));
}

function NextVisit({ premises: { nextAppointment }, inTable }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  if (!nextAppointment) return null;
  const status = t(`common:appointmentStatus.${nextAppointment.status}`);
  const time = format.dateTime(nextAppointment.startsAt);
  if (inTable) {
    return (
      <>
        <AppText>{wholeDates(time)}</AppText>
        <AppText variant="secondary">{status}</AppText>
      </>
    );
  }
  return (
    <Row wrap={false}>
      <Icon name="calendar" size={16} tone="action" />
      <AppText variant="secondary">{wholeDates(t('nextVisit', { time, status }))}</AppText>
    </Row>
  );
}

const COLUMNS = [
  { key: 'premises', flex: 5, render: (row) => <Identity premises={row} inTable /> },
  { key: 'status', flex: 5.3, render: (row) => <PremisesChips premises={row} /> },
  { key: 'score', flex: 5.8, render: (row) => <Scores premises={row} /> },
  { key: 'appointment', flex: 3.9, render: (row) => <NextVisit premises={row} inTable /> },
];

export function PremisesTableHeader() {
  const { t } = useTranslation('premises');
  const titled = COLUMNS.map((column) => ({ ...column, title: t(`column.${column.key}`) }));
  return <TableHeader columns={titled} />;
}

export default function PremisesRow({ premises, wide, isChosen, onOpen }) {
  if (wide)
    return <TableRow columns={COLUMNS} row={premises} isChosen={isChosen} onPress={onOpen} />;
  const verdicts = [premises.lastVerdict, premises.officerVerdict];
  const worst = WORST_FIRST.find((verdict) => verdicts.includes(verdict));
  return (
    <Card tone={VERDICT_TONES[worst] ?? 'neutral'} onPress={() => onOpen(premises)}>
      <Identity premises={premises} />
      <PremisesChips premises={premises} />
      <Scores premises={premises} />
      <NextVisit premises={premises} />
    </Card>
  );
}
