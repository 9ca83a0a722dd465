import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import MoreButton from '../../components/MoreButton';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useHistory } from '../../hooks/history';
import TimelineRow from './TimelineRow';
import UnsentConsulting from '../consulting/UnsentConsulting';

const PAGE_SIZE = 10;

/** A premises' history inside a page that scrolls. It has its own heading. */
export default function PremisesTimeline({ premisesId }) {
  const { t } = useTranslation('consulting');
  const history = useHistory(premisesId, PAGE_SIZE);
  const { items } = history;
  return (
    <Section title={t('history.section')}>
      <UnsentConsulting premisesId={premisesId} />
      <QueryState
        quiet
        query={history}
        isEmpty={() => items.length === 0}
        empty={<AppText variant="secondary">{t('history.emptyHint')}</AppText>}
      >
        {() =>
          items.map((entry, index) => (
            <TimelineRow key={entry.id} entry={entry} previous={items[index - 1]} level={3} />
          ))
        }
      </QueryState>
      <MoreButton query={history} label={t('history.more')} />
    </Section>
  );
}
