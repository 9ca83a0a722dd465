import { useTranslation } from 'react-i18next';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Busy from '../components/Busy';
import Card from '../components/Card';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import Row from '../components/Row';
import PhotoStrip from '../forms/components/PhotoStrip';
import { useDraftsReady, useOutbox } from '../hooks/useDrafts';
import useFormat from '../hooks/useFormat';
import DraftNotice from './sections/DraftNotice';
import SendNowButton from './sections/work/SendNowButton';

const TONES = { queued: 'attention', refused: 'fail', closed: 'fail' };

function OutboxCard({ entry: { id, kind, state, content, sentAt, updatedAt } }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const what = t(kind === 'assessment' ? `common:assessmentType.${content.type}` : `kind.${kind}`);
  const title = content.premisesName ?? what;
  return (
    <Card tone={TONES[state]} role="group" aria-label={title}>
      <AppText variant="cardTitle" level={2}>
        {title}
      </AppText>
      <Row>
        {title !== what && <Chip outlined tone="action" icon={null} label={what} />}
        <AppText variant="secondary">{format.dateTime(sentAt ?? updatedAt)}</AppText>
      </Row>
      {kind === 'photo' && <PhotoStrip photoIds={[id]} label={t('common:routes.Outbox')} />}
      <DraftNotice id={id} />
    </Card>
  );
}

export default function OutboxScreen() {
  const { t } = useTranslation('sync');
  const isReady = useDraftsReady();
  const entries = useOutbox();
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
      {[...stuck, ...waiting].map((entry) => (
        <OutboxCard key={entry.id} entry={entry} />
      ))}
    </Page>
  );
}
