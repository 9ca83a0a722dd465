import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import { photosForPrint } from '../../hooks/photos';
import { useUser } from '../../stores/session';
import { sessionText } from '../../exporters/consulting/consultingText';
import { sessionHtml } from '../../exporters/consulting/sessionHtml';

export default function ConsultingActions({ session, words }) {
  const { premisesName, date, photoIds } = session;
  const title = `${words.title} ${premisesName} ${date}`;
  const { government } = useUser();
  return (
    <ActionBar>
      <PrintButton
        title={title}
        issuer={government.name}
        photos={photosForPrint(photoIds)}
        body={(photos) => sessionHtml(words, photoIds, photos)}
        printsScreen
      />
      <ShareButton title={title} text={() => sessionText(words)} />
    </ActionBar>
  );
}
