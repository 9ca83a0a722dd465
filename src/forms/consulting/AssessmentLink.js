import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useDraft } from '../../hooks/outbox';
import { useStartAssessment } from '../../hooks/assessments';

const standing = (entry) => ({
  isOpen: entry?.state === 'draft',
  isDiscarded: entry?.ending === 'discarded',
});

/** Starts a scored assessment from the record, and keeps the way to it. */
export default function AssessmentLink({ form, premises }) {
  const { t } = useTranslation('consulting');
  const navigation = useNavigation();
  const startAssessment = useStartAssessment();
  const id = useWatch({ control: form.control, name: 'assessmentId' });
  const { isOpen, isDiscarded } = useDraft(id, standing);

  useEffect(() => {
    if (isDiscarded) form.set({ assessmentId: null });
  }, [isDiscarded, form]);

  async function start() {
    const assessmentId = await startAssessment({ premises, type: 'consulting' });
    if (assessmentId) form.set({ assessmentId });
  }

  const linkedText = isOpen ? 'form.assessmentOpen' : 'form.assessmentLinked';
  return (
    <Column gap="sm">
      <AppText variant="label">{t('fields.assessment')}</AppText>
      <AppText variant="secondary">{t(id ? linkedText : 'form.assessmentHint')}</AppText>
      {id ? (
        <Row>
          <Button
            variant="secondary"
            compact
            label={t(isOpen ? 'form.continueAssessment' : 'form.openAssessment')}
            onPress={() => navigation.navigate(isOpen ? 'Assessment' : 'Report', { id })}
          />
          <Button
            variant="quiet"
            compact
            label={t('form.unlinkAssessment')}
            onPress={() => form.set({ assessmentId: null })}
          />
        </Row>
      ) : (
        <Button
          variant="secondary"
          compact
          icon="clipboard"
          label={t('form.startAssessment')}
          onPress={start}
        />
      )}
    </Column>
  );
}
