import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import { loadPhotosForPrint } from '../../hooks/photos';
import { sessionText } from '../../exporters/consulting/consultingText';
import { sessionHtml } from '../../exporters/consulting/sessionHtml';

export default function ConsultingActions({ session, words }) {
  const { premisesName, date, photoIds } = session;
  const title = `${words.title} ${premisesName} ${date}`;
  const body = async () => sessionHtml(words, photoIds, await loadPhotosForPrint(photoIds));
  return (
    <ActionBar>
      <PrintButton title={title} body={body} />
      <ShareButton title={title} text={() => sessionText(words)} />
    </ActionBar>
  );
}
