import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import DueChip from '../../forms/components/consulting/DueChip';
import CorrectionChips from '../../forms/components/corrections/CorrectionChips';

/** Where an entry stands, when it is due, and what it would gain. */
export default function EntryChips({ entry: { correction, thing, answer, points, done } }) {
  const { t } = useTranslation('reports');
  const chips = [
    correction && <CorrectionChips key="correction" correction={correction} />,
    !correction && answer?.correctedOnSite && (
      <Chip key="onSite" tone="good" label={t('way.correctedOnSite')} />
    ),
    thing?.dueOn && <DueChip key="due" day={thing.dueOn} isOpen={!done} />,
    points > 0 && (
      <Chip key="gain" label={t('way.gain', { count: points })} tone="action" outlined />
    ),
  ].filter(Boolean);
  return chips.length > 0 && <Row>{chips}</Row>;
}
