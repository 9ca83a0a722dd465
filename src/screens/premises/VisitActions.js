import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDesignated } from '../../../rules/designation/decisions.js';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import { useStartAssessment } from '../../hooks/assessments';
import { useStartConsulting } from '../../hooks/consulting';
import { useUser } from '../../stores/session';

const mayFollowUp = (user, premises) => !user.isConsultant && isDesignated(premises);

/** The main action: a follow-up where there may be one, and else a consulting assessment. */
export function EvaluationBar({ premises }) {
  const { t } = useTranslation('premises');
  const start = useStartAssessment();
  const type = mayFollowUp(useUser(), premises) ? 'followUp' : 'consulting';
  return (
    <ActionBar>
      <Button
        icon="clipboard"
        label={t(type === 'followUp' ? 'detail.startFollowUp' : 'detail.startConsulting')}
        onPress={() => start({ premises, type })}
      />
    </ActionBar>
  );
}

export default function VisitActions({ premises }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  const start = useStartAssessment();
  const recordConsulting = useStartConsulting();
  const user = useUser();
  const action = (label, icon, onPress) => (
    <Button compact variant="secondary" icon={icon} label={t(label)} onPress={onPress} />
  );

  return (
    <>
      {!isDesignated(premises) && !user.isConsultant && (
        <Notice>{t(`detail.noFollowUp.${premises.designation}`)}</Notice>
      )}
      <ButtonRow>
        {action('detail.recordConsulting', 'message-square', () => recordConsulting({ premises }))}
        {action('detail.schedule', 'calendar', () =>
          navigation.navigate('Appointment', { id: 'new', premisesId: premises.id }),
        )}
        {mayFollowUp(user, premises) &&
          action('detail.startConsulting', 'list', () => start({ premises, type: 'consulting' }))}
      </ButtonRow>
    </>
  );
}
