import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { isDesignated } from '../../../rules/designation/decisions.js';
import { dueReasons } from '../../../rules/premises/views.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import wholeDates from '../../components/wholeDates';
import DesignationChip, {
  DESIGNATION_TONES,
} from '../../forms/components/designation/DesignationChip';
import { useDueLines } from '../../hooks/premises';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { numberText, termText } from '../../utils/i18n/designation';
import CertificateButtons from './CertificateButtons';

/** The designation with its term. With `plain`, it has no link to the Designation screen. */
export default function DesignationSummary({ premises, title, plain }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const navigation = useNavigation();
  const user = useUser();
  const { role, isConsultant } = user;
  const warning = dueReasons(premises, useDueLines()).find((reason) =>
    ['designationEnding', 'designationExpired'].includes(reason),
  );
  const term = termText(premises, t, format);
  const reason = premises.revocationReason;

  return (
    <Card tone={warning ? 'attention' : DESIGNATION_TONES[premises.designation]}>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={2}>
          {title ?? t('title')}
        </AppText>
        <DesignationChip premises={premises} />
      </Row>
      {Boolean(term) && <AppText>{wholeDates(term)}</AppText>}
      {premises.termAssumed && isOfficial(user) && (
        <AppText variant="secondary">{t('officer.assumed')}</AppText>
      )}
      {Boolean(premises.designationNo) && <AppText selectable>{numberText(premises, t)}</AppText>}
      {plain && isOfficial(user) && isDesignated(premises) && !premises.designationNo && (
        <AppText variant="secondary">{t('officer.unnumbered')}</AppText>
      )}
      {Boolean(reason) && <AppText>{t('because', { reason })}</AppText>}
      {warning && !isConsultant && <AppText tone="attention">{t(`${role}.${warning}`)}</AppText>}
      <CertificateButtons premises={premises} />
      {!plain && (
        <Row>
          <Button
            compact
            variant="secondary"
            label={t(`${isConsultant ? 'operator' : role}.open`)}
            onPress={() => navigation.navigate('Designation', { id: premises.id })}
          />
        </Row>
      )}
    </Card>
  );
}
