import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mostPressingFirst, reopeningOf } from '../../../rules/corrections/moves.js';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import CorrectionChips, {
  correctionTone,
} from '../../forms/components/corrections/CorrectionChips';
import { useCorrections } from '../../hooks/corrections';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';

const SHOWN = 3;

function LatestNote({ correction }) {
  const { t } = useTranslation('corrections');
  const reopening = reopeningOf(correction);
  const note = reopening ? `${t('reopenedBecause')}: ${reopening.note}` : correction.answer.note;
  if (!note) return null;
  return (
    <AppText variant="secondary" numberOfLines={2}>
      {note}
    </AppText>
  );
}

/** A premises' most pressing corrections. */
export default function OpenCorrections({ premisesId }) {
  const { t, i18n } = useTranslation('corrections');
  const format = useFormat();
  const navigation = useNavigation();
  const { role } = useUser();
  const query = useCorrections(premisesId, 'current');
  const { items } = query;

  const open = () => navigation.navigate('Corrections', { id: premisesId });
  const seeAll = items.length > SHOWN ? t('seeAll', { total: items.length }) : t('seeEvery');
  const cardOf = (correction) => (
    <Card key={correction.id} tone={correctionTone(correction, format.today())} onPress={open}>
      <AppText bold>{itemInLanguage(correction.item, i18n.language).title}</AppText>
      <LatestNote correction={correction} />
      <CorrectionChips correction={correction} />
    </Card>
  );

  return (
    <Section
      title={t('common:routes.Corrections')}
      action={<Button compact variant="quiet" label={seeAll} onPress={open} />}
    >
      <QueryState
        query={query}
        quiet
        isEmpty={() => items.length === 0}
        empty={<AppText variant="secondary">{t('empty.current.title')}</AppText>}
      >
        {() => mostPressingFirst(items, role).slice(0, SHOWN).map(cardOf)}
      </QueryState>
    </Section>
  );
}
