import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import ChoiceGroup from '../../components/ChoiceGroup';

export default function LetterLanguage(choice) {
  const { t } = useTranslation('letters');
  const options = LANGUAGES.map((value) => ({ value, label: t(`common:language.${value}`) }));
  return <ChoiceGroup label={t('language')} options={options} {...choice} />;
}
