import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { useOpenDrafts, useOutbox } from '../../hooks/outbox';
import { useStartAssessment } from '../../hooks/assessments';
import OpenDrafts from '../outbox/OpenDrafts';

function StartButton({ premises, variant }) {
  const { t } = useTranslation('home');
  const start = useStartAssessment();
  return (
    <Button
      label={t('start')}
      icon="plus"
      variant={variant}
      onPress={() => start({ premises, type: 'self' })}
    />
  );
}

/** Home's one filled button: continue the open assessment, or else start one. */
export default function NextStep({ premises, hasNoReports }) {
  const { t } = useTranslation('home');
  const own = { kind: 'assessment', premisesId: premises.id };
  const hasDraft = useOpenDrafts(own).length > 0;
  const hasWaiting = useOutbox(own).length > 0;
  const isFirst = hasNoReports && !hasDraft && !hasWaiting;

  // The card waits for the reports. Above the button, it would push it from under a finger.
  return (
    <Column gap={hasDraft ? 'sm' : 'md'}>
      <OpenDrafts premisesId={premises.id} />
      <StartButton premises={premises} variant={hasDraft ? 'quiet' : 'primary'} />
      {isFirst && (
        <Card tone="action">
          <AppText variant="cardTitle" level={2}>
            {t('first.title')}
          </AppText>
          <AppText tone="neutral">{t('first.message')}</AppText>
        </Card>
      )}
    </Column>
  );
}
