import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { scoreAssessment } from '../../../rules/assessments/scoring.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import wholeDates from '../../components/wholeDates';
import { useDiscardAssessment, useTemplateOf } from '../../hooks/assessments';
import { useOpenDrafts } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';

function OpenDraft({ draft: { id, content, updatedAt }, namesPremises }) {
  const { t } = useTranslation('assessments');
  const format = useFormat();
  const navigation = useNavigation();
  const discard = useDiscardAssessment();
  const items = useTemplateOf(content).data?.items;
  const count = items && {
    answered: scoreAssessment(items, content.answers).answered,
    total: items.length,
  };
  const kind = t('open.title', { type: t(`common:assessmentType.${content.type}`) });

  return (
    <Card tone="action">
      <AppText variant="cardTitle">{namesPremises ? content.premisesName : kind}</AppText>
      {namesPremises && <AppText>{kind}</AppText>}
      <AppText variant="secondary">
        {wholeDates(t('open.edited', { time: format.dateTime(updatedAt) }))}
      </AppText>
      {count && <ProgressBar value={count.answered} max={count.total} label={t('progress')} />}
      <Row>
        <Button
          label={count ? t('open.continueAt', count) : t('start.continue')}
          onPress={() => navigation.navigate('Assessment', { id })}
          style={styles.continue}
        />
        <Button
          label={t('discard.action')}
          icon="trash-2"
          iconOnly
          variant="quiet"
          onPress={() => discard(id)}
        />
      </Row>
    </Card>
  );
}

/** The user's unfinished assessments, of one premises or of all. Draws nothing without any. */
export default function OpenDrafts({ premisesId }) {
  const drafts = useOpenDrafts({ kind: 'assessment', premisesId });
  const namesPremises = useUser()?.role === 'officer' && !premisesId;
  if (drafts.length === 0) return null;
  return (
    <Column>
      {drafts.map((draft) => (
        <OpenDraft key={draft.id} draft={draft} namesPremises={namesPremises} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  continue: { flex: 1 },
});
