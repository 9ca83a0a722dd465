import { useNavigation } from '@react-navigation/native';
import { sessionContent, STANDARD_STEPS } from '../../../rules/consulting/progress.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import { useDraftActions } from '../outbox/useDrafts';
import useFormat from '../useFormat';

const BLANK = {
  programme: PROGRAMMES[0],
  step: STANDARD_STEPS[0],
  findings: '',
  recommendations: '',
  final: false,
  photoIds: [],
  assessmentId: null,
  appointmentId: null,
};

const isUnsavedAt = (premisesId) => (entry) =>
  entry.kind === 'consulting' &&
  entry.state === 'draft' &&
  entry.content.premisesId === premisesId &&
  !entry.content.local?.amending;

/** Returns `start({ premises: { id, name } })`, which opens a new record or the unfinished one. */
export default function useStartConsulting() {
  const navigation = useNavigation();
  const drafts = useDraftActions();
  const format = useFormat();
  return function start({ premises }) {
    const unfinished = Object.values(drafts.store.getState().entries).find(
      isUnsavedAt(premises.id),
    );
    const about = { premisesId: premises.id, premisesName: premises.name, date: format.today() };
    const id = unfinished?.id ?? drafts.begin('consulting', { ...BLANK, ...about, local: {} });
    navigation.navigate('ConsultingEdit', { id });
  };
}

/** Returns `amend(session)`, which opens its text as a draft, unless one is open already. */
export function useAmendConsulting() {
  const navigation = useNavigation();
  const drafts = useDraftActions();
  return function amend(session) {
    const { id, premisesId, premisesName } = session;
    if (drafts.read(id)?.state !== 'draft') {
      drafts.begin('consulting', { ...sessionContent(session), premisesId, premisesName }, id);
      drafts.edit(id, { local: { amending: true } });
    }
    navigation.navigate('ConsultingEdit', { id });
  };
}
