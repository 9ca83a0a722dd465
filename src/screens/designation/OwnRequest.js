import { useTranslation } from 'react-i18next';
import { currentRequest, groundToApply, isWaiting } from '../../../rules/designation/requests.js';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import RequestButton from '../../forms/designation/RequestButton';
import { useApplyForDesignation, useWithdrawRequest } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import CertificateButtons from './CertificateButtons';
import RequestDates from './RequestDates';

/** For the operator: where their request stands, or the offer to make one. */
export default function OwnRequest({ premises, plain }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const today = format.today();
  const request = currentRequest(premises, today);
  const ground = groundToApply(premises, today);
  const apply = useApplyForDesignation(premises.id);
  const withdraw = useWithdrawRequest(request?.id);

  if (isWaiting(request)) {
    const actions = plain && <RequestButton step="withdraw" change={withdraw} variant="quiet" />;
    return (
      <Notice key="waiting" icon="clock" title={t('request.waiting')} actions={actions}>
        <RequestDates premises={premises} />
      </Notice>
    );
  }
  if (request?.status === 'granted') {
    return (
      <Notice tone="good" icon="award" title={t('request.granted')}>
        {!plain && <CertificateButtons premises={premises} />}
      </Notice>
    );
  }
  const actions = ground && (
    <RequestButton step="apply" field="note" change={apply} variant="secondary" />
  );
  if (request) {
    const title = t('request.declined', { day: format.date(request.answeredAt) });
    return (
      <Notice tone="attention" title={title} actions={actions}>
        <AppText selectable>{t('because', { reason: request.reason })}</AppText>
      </Notice>
    );
  }
  if (!ground) return null;
  const isRenewal = ground === 'renewal';
  const end = isRenewal && (premises.validUntil < today ? 'request.ended' : 'request.ending');
  const title = isRenewal
    ? t(end, { day: format.day(premises.validUntil) })
    : t('request.eligible');
  return <Notice tone={isRenewal ? 'attention' : 'good'} icon="award" {...{ title, actions }} />;
}
