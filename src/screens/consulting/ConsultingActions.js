import ActionBar from '../../components/ActionBar';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import { photosForPrint } from '../../hooks/photos';
import useGovernmentName from '../../hooks/useGovernmentName';
import { photoIdsIn } from '../../exporters/consulting/consultingParts';
import { sessionText } from '../../exporters/consulting/consultingText';
import { sessionHtml } from '../../exporters/consulting/sessionHtml';

export default function ConsultingActions({ session, words }) {
  const { premisesName, date } = session;
  const title = `${words.title} ${premisesName} ${date}`;
  const issuer = useGovernmentName();
  return (
    <ActionBar>
      <PrintButton
        title={title}
        issuer={issuer}
        photos={photosForPrint(photoIdsIn(words))}
        body={(photos) => sessionHtml(words, photos)}
        printsScreen
      />
      <ShareButton title={title} text={() => sessionText(words)} />
    </ActionBar>
  );
}
