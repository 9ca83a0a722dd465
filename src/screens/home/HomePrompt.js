import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { designationNews } from '../../../rules/designation/requests.js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useNews } from '../../hooks/toDo';
import useFormat from '../../hooks/useFormat';
import OwnRequest from '../designation/OwnRequest';
import NumberRequest, { asksForNumber } from '../premises/NumberRequest';

function Pointer({ label, route, params, ...notice }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate(route, params);
  return (
    <Notice
      {...notice}
      actions={<Button compact variant="secondary" label={label} onPress={open} />}
    />
  );
}

function Unread({ news: { records, reports } }) {
  const { t } = useTranslation('home');
  const count = records.count + reports.count;
  const [kind, route] = reports.count > 0 ? ['report', 'Report'] : ['record', 'ConsultingRecord'];
  const to = count > 1 ? { route: 'History' } : { route, params: { id: reports.id ?? records.id } };
  return (
    <Pointer icon="bell" label={t(count > 1 ? 'unread.readAll' : 'unread.read')} {...to}>
      {count > 1 ? t('unread.several', { number: count }) : t(`unread.${kind}`)}
    </Pointer>
  );
}

function LaterVisit({ news }) {
  const { t } = useTranslation('home');
  return (
    <Pointer
      icon="calendar"
      label={t('visit.open')}
      route="Appointment"
      params={{ id: news.visits.id }}
    >
      {t('visit.toConfirm')}
    </Pointer>
  );
}

const designationOf = ({ premises, today }) => designationNews(premises, today);

// The most pressing first. The next visit is answered on its own card.
const PROMPTS = [
  { applies: ({ news }) => news?.records.count || news?.reports.count, Prompt: Unread },
  {
    applies: ({ news, premises }) =>
      news?.visits.id && news.visits.id !== premises.nextAppointment?.id,
    Prompt: LaterVisit,
  },
  { applies: (facts) => ![null, 'result'].includes(designationOf(facts)), Prompt: OwnRequest },
  { applies: ({ premises }) => asksForNumber(premises), Prompt: NumberRequest },
  // An eligible result may stand for years, so its offer holds up nothing else.
  { applies: designationOf, Prompt: OwnRequest },
];

/** At most one prompt. The others wait their turn. */
export default function HomePrompt({ premises }) {
  const { data: news, isLoading } = useNews();
  const facts = { premises, news, today: useFormat().today() };
  const Prompt = premises && !isLoading && PROMPTS.find(({ applies }) => applies(facts))?.Prompt;
  return Prompt ? <Prompt {...facts} /> : null;
}
