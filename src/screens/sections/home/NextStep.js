import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { useOpenDrafts, useOutbox } from '../../../hooks/useDrafts';
import useStartAssessment from '../../../hooks/useStartAssessment';
import OpenDrafts from '../OpenDrafts';

/** Home's one filled button: continue the open assessment, or else start one. */
export default function NextStep({ premises, hasNoReports }) {
  const { t } = useTranslation('home');
  const start = useStartAssessment();
  const own = { kind: 'assessment', premisesId: premises.id };
  const hasDraft = useOpenDrafts(own).length > 0;
  const hasWaiting = useOutbox(own).length > 0;

  const startButton = (
    <Button
      label={t('start')}
      icon="plus"
      variant={hasDraft ? 'quiet' : 'primary'}
      onPress={() => start({ premises, type: 'self' })}
    />
  );

  if (hasNoReports && !hasDraft && !hasWaiting) {
    return (
      <Card tone="action">
        <Column>
          <AppText variant="cardTitle" level={2}>
            {t('first.title')}
          </AppText>
          <AppText tone="neutral">{t('first.message')}</AppText>
          {startButton}
        </Column>
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <OpenDrafts premisesId={premises.id} />
      {startButton}
    </Column>
  );
}
