import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import PhotoStrip from '../../forms/components/photos/PhotoStrip';
import { useDraftsReady, useHasUnstoredEntries, useOutbox } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import DraftNotice from './DraftNotice';
import NotStoredNotice from './NotStoredNotice';
import SendNowButton from './SendNowButton';
import useEntryRoutes from './useEntryRoutes';
import WaitingNotice from './WaitingNotice';

const TONES = { queued: 'attention', refused: 'fail', closed: 'fail' };

function OutboxCard({ entry: { id, kind, state, content, sentAt, updatedAt } }) {
  const { t } = useTranslation('outbox');
  const format = useFormat();
  const what = t(kind === 'assessment' ? `common:assessmentType.${content.type}` : `kind.${kind}`);
  const title = content.premisesName ?? what;
  const isWaiting = state === 'queued';
  const { openRecord } = useEntryRoutes(kind);
  return (
    <Card tone={TONES[state]} role="group" aria-label={title}>
      <AppText variant="cardTitle" level={2}>
        {title}
      </AppText>
      <Row>
        {isWaiting && <Chip tone="attention" icon="clock" label={t('waiting.chip')} />}
        {title !== what && <Chip outlined tone="action" icon={null} label={what} />}
        <AppText variant="secondary">{format.dateTime(sentAt ?? updatedAt)}</AppText>
      </Row>
      {kind === 'photo' && <PhotoStrip photoIds={[id]} label={t('common:routes.Outbox')} />}
      {!isWaiting && <DraftNotice id={id} />}
      {isWaiting && openRecord && (
        <Row>
          <Button
            compact
            variant="secondary"
            label={t(`openRecord.${kind}`)}
            onPress={() => openRecord(id)}
          />
        </Row>
      )}
    </Card>
  );
}

const cardOf = (entry) => <OutboxCard key={entry.id} entry={entry} />;

export default function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const isReady = useDraftsReady();
  const entries = useOutbox();
  const hasUnstored = useHasUnstoredEntries();
  const routes = useEntryRoutes();
  const waiting = entries.filter(({ state }) => state === 'queued');
  const stuck = entries.filter(({ state }) => state !== 'queued');

  const footer = waiting.length > 0 && (
    <ActionBar>
      <SendNowButton />
    </ActionBar>
  );
  return (
    <Page narrow title={t('common:routes.Outbox')} footer={footer}>
      {!isReady && <Busy />}
      {isReady && entries.length === 0 && (
        <EmptyState icon="check-circle" title={t('empty.title')} message={t('empty.message')} />
      )}
      {hasUnstored && <NotStoredNotice />}
      {stuck.map(cardOf)}
      {waiting.length > 0 && <WaitingNotice entry={waiting[waiting.length - 1]} routes={routes} />}
      {waiting.map(cardOf)}
    </Page>
  );
}
