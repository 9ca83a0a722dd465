import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mayAskToVoid, mayVoidReport } from '../../../rules/voids/rights.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import ReasonDialog from '../../forms/voids/ReasonDialog';
import useFormat from '../../hooks/useFormat';
import { useVoidRequest } from '../../hooks/voids';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import VoidButton from './VoidButton';

export function AskToVoidButton({ report }) {
  const { t } = useTranslation('voids');
  const [visible, setVisible] = useState(false);
  const change = useVoidRequest(report.id, () => showToast(t('request.sent')));
  const title = t('request.action');
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="slash"
        label={title}
        onPress={() => setVisible(true)}
      />
      <ReasonDialog
        {...{ visible, title, change }}
        button={{ label: t('request.send') }}
        onSend={change.mutate}
        onClose={() => setVisible(false)}
      >
        <AppText>{t('request.explain')}</AppText>
      </ReasonDialog>
    </>
  );
}

/** Above a report whose author has asked that it be voided. */
export function VoidRequestNotice({ report }) {
  const { t } = useTranslation('voids');
  const format = useFormat();
  const user = useUser();
  const change = useVoidRequest(report.id, () => showToast(t('request.ended')));
  const { at, reason } = report.voidRequest;
  const isOwn = mayAskToVoid(user, report);
  const onError = (error) => showToast(errorText(error, 'voids'), 'fail');
  const actions = (isOwn || mayVoidReport(user)) && (
    <>
      {mayVoidReport(user) && <VoidButton subject="reports" record={report} />}
      <Button
        compact
        variant="secondary"
        label={t(isOwn ? 'request.withdraw' : 'request.decline')}
        busy={change.isPending}
        onPress={() => change.mutate(undefined, { onError })}
      />
    </>
  );
  const asked = t('request.asked', { name: report.authorName, date: format.date(at) });
  return (
    <Notice tone="attention" title={t('request.title')} actions={actions}>
      <AppText>{wholeDates(asked)}</AppText>
      <AppText>{t('because', { reason })}</AppText>
    </Notice>
  );
}
