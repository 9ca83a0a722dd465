import { useTranslation } from 'react-i18next';
import { photoIdsOf } from '../../../rules/assessments/answers.js';
import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import useFormat from '../../hooks/useFormat';
import { photosForPrint } from '../../hooks/photos';
import { useUser } from '../../stores/session';
import reportHtml from '../../exporters/reports/reportHtml';
import reportText from '../../exporters/reports/reportText';

export default function ReportActions({ report, words }) {
  const { t } = useTranslation('reports');
  const title = `${words.title} ${report.premisesName} ${useFormat().dayOf(report.submittedAt)}`;
  const { government } = useUser();
  return (
    <ActionBar>
      <PrintButton
        title={title}
        issuer={government.name}
        photos={photosForPrint(photoIdsOf(report.answers))}
        body={(photos) => reportHtml(words, t, photos)}
        printsScreen
      />
      <ShareButton title={title} text={() => reportText(words, t)} />
    </ActionBar>
  );
}
