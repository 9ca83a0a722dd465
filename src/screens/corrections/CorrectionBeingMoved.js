import { useTranslation } from 'react-i18next';
import { isClosed } from '../../../rules/corrections/moves.js';
import CorrectionCard from '../../forms/components/corrections/CorrectionCard';
import CorrectionMoveForm from '../../forms/corrections/CorrectionMoveForm';
import { useCorrections } from '../../hooks/corrections';
import useFormat from '../../hooks/useFormat';
import useRevision from '../../hooks/useRevision';
import { correctionFacts } from '../../utils/i18n/corrections';

/** A correction with the form for a move. One that has left its list is followed to the other. */
export default function CorrectionBeingMoved({ correction, isUnlisted, status, onClose }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const otherState = isClosed(correction.status) ? 'current' : 'closed';
  const others = useCorrections(correction.premisesId, otherState, isUnlisted).items;
  const found = isUnlisted && others.find(({ id }) => id === correction.id);
  const edit = useRevision(found || correction, correctionFacts(t, format), true);
  return (
    <CorrectionCard
      correction={edit.current}
      form={<CorrectionMoveForm {...{ edit, status, onClose }} />}
    />
  );
}
