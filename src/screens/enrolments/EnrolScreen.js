import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import EnrolForm from '../../forms/enrolments/EnrolForm';
import WhenLoaded from '../../forms/WhenLoaded';
import { useEnrol } from '../../hooks/enrolments';
import { usePremises } from '../../hooks/premises';

function Outcome({ title, outcome: { enrolledIds, skipped }, onDone }) {
  const { t } = useTranslation('enrolments');
  const footer = (
    <ActionBar>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </ActionBar>
  );
  return (
    <Page title={title} narrow footer={footer}>
      <Notice announced tone={enrolledIds.length > 0 ? 'good' : 'info'}>
        {t('enrol.enrolled', { count: enrolledIds.length })}
      </Notice>
      <Card tone="attention">
        <AppText variant="cardTitle" level={2}>
          {t('enrol.skipped')}
        </AppText>
        {skipped.map(({ premisesId, name, why }) => (
          <Fact key={premisesId} label={t(`enrol.why.${why}`)} value={name} />
        ))}
      </Card>
    </Page>
  );
}

export default function EnrolScreen({ navigation, route }) {
  const { t } = useTranslation('enrolments');
  const { premisesId, programme } = route.params ?? {};
  const named = usePremises(premisesId);
  const enrol = useEnrol();
  const [outcome, setOutcome] = useState(null);
  const title = t('common:routes.Enrol');
  const leave = () => navigation.goBack();
  if (outcome) return <Outcome {...{ title, outcome }} onDone={leave} />;

  const form = (premises) => (
    <EnrolForm
      {...{ title, premises }}
      programme={PROGRAMMES.find((one) => one === programme)}
      save={enrol.mutateAsync}
      onSaved={(saved) => (saved.skipped.length > 0 ? setOutcome(saved) : leave())}
    />
  );
  if (!premisesId) return form([]);
  return (
    <WhenLoaded title={title} query={named}>
      {({ id, name }) => form([{ id, name }])}
    </WhenLoaded>
  );
}
