import { useTranslation } from 'react-i18next';
import { hasCertificate } from '../../../rules/designation/decisions.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import { PrintButton } from '../../components/DocumentButtons';
import Row from '../../components/Row';
import certificateHtml, { CERTIFICATE_CSS } from '../../exporters/designation/certificateHtml';
import { fetchCertificate } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import useGovernmentName from '../../hooks/useGovernmentName';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';

function PrintCertificate({ premises, language, ...button }) {
  const { t } = useTranslation('designation');
  const governmentName = useGovernmentName(language);
  const body = () =>
    fetchCertificate(premises.id).then(
      (certificate) => certificateHtml(certificate, { governmentName, language }),
      (error) => void showToast(errorText(error, 'designation'), 'fail'),
    );
  const title = t('certificate.file', { name: premises.name, lng: language });
  return <PrintButton compact css={CERTIFICATE_CSS} {...{ title, body }} {...button} />;
}

/** The certificate is for the wall, so it may be wanted in another language than the app's. */
export default function CertificateButtons({ premises }) {
  const { t, i18n } = useTranslation('designation');
  const today = useFormat().today();
  const { isConsultant } = useUser();
  if (isConsultant || !hasCertificate(premises, today)) return null;
  return (
    <Row>
      <PrintCertificate
        premises={premises}
        language={i18n.language}
        label={t('certificate.print')}
      />
      {LANGUAGES.filter((language) => language !== i18n.language).map((language) => (
        <PrintCertificate
          key={language}
          variant="quiet"
          label={t(`certificate.printIn.${language}`)}
          {...{ premises, language }}
        />
      ))}
    </Row>
  );
}
