import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import { loadPhotosForPrint } from '../../hooks/usePhotos';
import { sessionHtml, sessionText } from '../../utils/consultingWording';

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
