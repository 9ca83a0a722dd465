import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

/** All that an operator sees of a voided record that they did not write. */
export default function WithheldRecord({ subject }) {
  const { t } = useTranslation('voids');
  return <EmptyState icon="slash" title={t(`${subject}.wasVoided`)} message={t('withheld')} />;
}
