import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';
import {
  eventText,
  lastVisitText,
  nextVisitText,
  officerText,
  programmeAndYear,
} from '../../../utils/i18n/enrolments';
import EnrolmentChip, { enrolmentTone, StalledChip } from './EnrolmentChip';

const TEXTS = { officer: officerText, last: lastVisitText, next: nextVisitText, when: eventText };

/** What each of the list's tabs tells of an enrolment, beside its premises and status. */
const FACTS = {
  enrolled: ['officer', 'last', 'next'],
  applied: ['when', 'note'],
  ended: ['officer', 'last', 'when'],
};

function Value({ name, enrolment }) {
  const { t } = useTranslation('enrolments');
  const format = useFormat();
  if (name === 'note') return <AppText numberOfLines={3}>{enrolment.note || '–'}</AppText>;
  if (name === 'next' && enrolment.stalled)
    return (
      <Row>
        <StalledChip />
      </Row>
    );
  return <AppText>{wholeDates(TEXTS[name](enrolment, t, format))}</AppText>;
}

function Subject({ enrolment, variant }) {
  const { t } = useTranslation('enrolments');
  return (
    <Column gap="xs" style={styles.subject}>
      <AppText bold variant={variant}>
        {enrolment.premisesName}
      </AppText>
      <AppText variant="secondary">{programmeAndYear(enrolment, t)}</AppText>
    </Column>
  );
}

/** An enrolment as the columns of a table. */
export const enrolmentColumns = (tab, t) =>
  [
    { key: 'premises', flex: 3, render: (row) => <Subject enrolment={row} /> },
    {
      key: 'status',
      width: 140,
      render: (row) => (
        <Row>
          <EnrolmentChip enrolment={row} />
        </Row>
      ),
    },
    ...FACTS[tab].map((key) => ({
      key,
      flex: key === 'officer' ? 2 : 3,
      render: (row) => <Value name={key} enrolment={row} />,
    })),
  ].map((column) => ({ ...column, title: t(`enrolments:fields.${column.key}`) }));

/** The same as a card. */
export default function EnrolmentRow({ enrolment, tab, onPress }) {
  const { t } = useTranslation('enrolments');
  return (
    <Card tone={enrolment.stalled ? 'attention' : enrolmentTone(enrolment)} onPress={onPress}>
      <Row justify="space-between" align="flex-start">
        <Subject enrolment={enrolment} variant="cardTitle" />
        <EnrolmentChip enrolment={enrolment} />
      </Row>
      <Row align="flex-start">
        {FACTS[tab].map((name) => (
          <Fact key={name} label={t(`fields.${name}`)} style={styles.fact}>
            <Value name={name} enrolment={enrolment} />
          </Fact>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  subject: { flexShrink: 1 },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
