import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useStartAssessment } from '../../hooks/assessments';
import { useUser } from '../../stores/session';

/** Starts the operator's self-assessment. */
export default function AssessButton({ again, variant }) {
  const { t } = useTranslation('home');
  const { premisesId: id, premisesName: name } = useUser();
  const start = useStartAssessment();
  return (
    <Button
      label={again ? t('toDo:assessAgain') : t('start')}
      icon={again ? 'refresh-cw' : 'plus'}
      variant={variant}
      onPress={() => start({ premises: { id, name }, type: 'self' })}
    />
  );
}
