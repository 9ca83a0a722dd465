import { useTranslation } from 'react-i18next';
import { FIRST_GOVERNMENT_NAME } from '../../rules/vocabulary.js';
import { useUser } from '../stores/session';

/** Until its lead officer names it, a server's first government goes by a name in each language. */
export default function useGovernmentName(lng) {
  const { t } = useTranslation();
  const { name } = useUser().government;
  return name === FIRST_GOVERNMENT_NAME ? t('unnamedGovernment', { lng }) : name;
}
