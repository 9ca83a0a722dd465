import { useTranslation } from 'react-i18next';
import { photoIdsOf } from '../../../rules/assessments/answers.js';
import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import useFormat from '../../hooks/useFormat';
import { photosForPrint } from '../../hooks/photos';
import useGovernmentName from '../../hooks/useGovernmentName';
import reportHtml from '../../exporters/reports/reportHtml';
import reportText from '../../exporters/reports/reportText';
import { SIGNATURES_CSS } from '../../exporters/reports/signaturesHtml';

export default function ReportActions({ report, words }) {
  const { t } = useTranslation('reports');
  const title = `${words.title} ${report.premisesName} ${useFormat().dayOf(report.submittedAt)}`;
  const issuer = useGovernmentName();
  return (
    <ActionBar>
      <PrintButton
        title={title}
        issuer={issuer}
        css={SIGNATURES_CSS}
        photos={photosForPrint(photoIdsOf(report.answers))}
        body={(photos) => reportHtml(words, t, photos)}
        printsScreen
      />
      <ShareButton title={title} text={() => reportText(words, t)} />
    </ActionBar>
  );
}
