import { photoIdsOf } from '../../../rules/answers.js';
import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import useFormat from '../../hooks/useFormat';
import { loadPhotosForPrint } from '../../hooks/usePhotos';
import reportHtml from '../../utils/reportHtml';
import reportText from '../../utils/reportText';
import useTranslation from '../../utils/useTranslation';

export default function ReportActions({ report, words }) {
  const { t } = useTranslation('report');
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
