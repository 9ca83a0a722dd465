import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FigureTile from '../../components/FigureTile';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Section from '../../components/Section';
import ProgrammeSteps from '../../forms/components/consulting/ProgrammeSteps';
import EnrolmentChip, { enrolmentTone } from '../../forms/components/enrolments/EnrolmentChip';
import { useEnrolment } from '../../hooks/enrolments';
import useFormat from '../../hooks/useFormat';
import { programmeAndYear } from '../../utils/i18n/enrolments';
import EnrolmentActions from './EnrolmentActions';
import EnrolmentFacts from './EnrolmentFacts';

function Scores({ scores, onOpen }) {
  const { t } = useTranslation('enrolments');
  const format = useFormat();
  const known = Object.entries(scores).filter(([, report]) => report);
  if (known.length === 0) return null;
  return (
    <Row gap="md" align="stretch">
      {known.map(([which, { id, type, total, submittedAt }]) => (
        <FigureTile
          key={which}
          tone="action"
          figure={total}
          label={t(`scores.${which}`)}
          detail={`${t(`common:assessmentType.${type}`)} · ${format.date(submittedAt)}`}
          onPress={() => onOpen(id)}
        />
      ))}
    </Row>
  );
}

export default function EnrolmentScreen({ navigation, route }) {
  const { t } = useTranslation('enrolments');
  const query = useEnrolment(route.params.id);
  const open = (screen) => (id) => navigation.navigate(screen, { id });
  return (
    <Page title={t('common:routes.Enrolment')} narrow onRefresh={query.refetch}>
      <QueryState query={query}>
        {(enrolment) => (
          <>
            <Card tone={enrolmentTone(enrolment)}>
              <Row justify="space-between">
                <AppText variant="title" level={2}>
                  {enrolment.premisesName}
                </AppText>
                <EnrolmentChip enrolment={enrolment} />
              </Row>
              <AppText>{programmeAndYear(enrolment, t)}</AppText>
              <EnrolmentFacts enrolment={enrolment} />
              <Row>
                <Button
                  compact
                  variant="quiet"
                  icon="map-pin"
                  label={t('common:routes.PremisesDetail')}
                  onPress={() => open('PremisesDetail')(enrolment.premisesId)}
                />
              </Row>
            </Card>
            <EnrolmentActions enrolment={enrolment} />
            {enrolment.visits.length > 0 && (
              <Section title={t('visits')}>
                <Card>
                  <ProgrammeSteps
                    progress={enrolment}
                    onOpen={({ id }) => open('ConsultingRecord')(id)}
                  />
                </Card>
              </Section>
            )}
            <Scores scores={enrolment.scores} onOpen={open('Report')} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
