import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { currentRequest, isWaiting } from '../../../rules/designation/requests.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import Notice from '../../components/Notice';
import ReportCard from '../../forms/components/reports/ReportCard';
import RequestButton from '../../forms/designation/RequestButton';
import { useDeclineRequest } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import { latestResults } from '../premises/results';
import RequestDates from './RequestDates';

/** For an official: the request that waits, or how the last was declined. */
export default function RequestToAnswer({ premises, plain }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const navigation = useNavigation();
  const request = currentRequest(premises, format.today());
  const decline = useDeclineRequest(request?.id);

  if (plain && request?.status === 'declined') {
    const day = format.date(request.answeredAt);
    return (
      <Notice tone="neutral" title={t('request.declinedBy', { day, name: request.answeredBy })}>
        <AppText selectable>{t('because', { reason: request.reason })}</AppText>
      </Notice>
    );
  }
  if (!isWaiting(request)) return null;

  const visit = { id: 'new', premisesId: premises.id, programme: 'designation' };
  const actions = plain ? (
    <>
      <Button
        compact
        variant="secondary"
        icon="calendar"
        label={t('request.schedule')}
        onPress={() => navigation.navigate('Appointment', visit)}
      />
      <RequestButton step="decline" field="reason" change={decline} variant="danger" />
    </>
  ) : (
    <Button
      compact
      variant="secondary"
      label={t('request.answer')}
      onPress={() => navigation.navigate('Designation', { id: premises.id })}
    />
  );
  const title = t(request.isRenewal ? 'request.forRenewal' : 'request.forDesignation');
  return (
    <>
      <Notice icon="award" {...{ title, actions }}>
        <RequestDates premises={premises} />
        {Boolean(request.note) && <Fact label={t('request.note')} value={request.note} />}
      </Notice>
      {plain &&
        latestResults(premises).map((result) => <ReportCard key={result.id} report={result} />)}
    </>
  );
}
