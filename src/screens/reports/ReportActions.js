import { useTranslation } from 'react-i18next';
import { photoIdsOf } from '../../../rules/assessments/answers.js';
import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import useFormat from '../../hooks/useFormat';
import { loadPhotosForPrint } from '../../hooks/photos';
import reportHtml from '../../exporters/reports/reportHtml';
import reportText from '../../exporters/reports/reportText';

export default function ReportActions({ report, words }) {
  const { t } = useTranslation('reports');
  const title = `${words.title} ${report.premisesName} ${useFormat().dayOf(report.submittedAt)}`;
  const body = async () =>
    reportHtml(words, t, await loadPhotosForPrint(photoIdsOf(report.answers)));
  return (
    <ActionBar>
      <PrintButton title={title} body={body} />
      <ShareButton title={title} text={() => reportText(words, t)} />
    </ActionBar>
  );
}
