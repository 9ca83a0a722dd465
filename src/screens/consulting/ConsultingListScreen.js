import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { ENDED_STATUSES } from '../../../rules/enrolments/standing.js';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import { TableHeader, TableRow } from '../../components/Table';
import EnrolmentRow, { enrolmentColumns } from '../../forms/components/enrolments/EnrolmentRow';
import { useEnrolments, useEnrolmentTasks } from '../../hooks/enrolments';
import useWideScreen from '../../hooks/useWideScreen';
import { useUser } from '../../stores/session';
import EnrolmentFilters, { filtersIn } from '../enrolments/EnrolmentFilters';
import UnenrolledVisits from '../enrolments/UnenrolledVisits';
import ExportButton from '../exports/ExportButton';
import ShareProgress from './ShareProgress';
import UnsentConsulting from './UnsentConsulting';

const STATUSES_BY_TAB = { enrolled: ['enrolled'], applied: ['applied'], ended: ENDED_STATUSES };

function tabIn({ tab, status }, tabs) {
  if (tabs.includes(tab)) return tab;
  return ENDED_STATUSES.includes(status) ? 'ended' : 'enrolled';
}

function NoEnrolments({ tab, isFiltered }) {
  const { t } = useTranslation('enrolments');
  const { isConsultant } = useUser();
  const why = tab === 'enrolled' && isConsultant ? 'consultant' : tab;
  const words = `list.empty.${isFiltered ? 'filtered' : why}`;
  return (
    <EmptyState icon="message-square" title={t(`${words}.title`)} message={t(`${words}.hint`)} />
  );
}

export default function ConsultingListScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('enrolments');
  const wide = useWideScreen();
  const mayEnrol = isOfficial(useUser());
  const tabs = Object.keys(STATUSES_BY_TAB).filter((one) => mayEnrol || one !== 'applied');
  const tab = tabIn(params, tabs);
  const filters = filtersIn(params, tab);
  const isFiltered = Object.values(filters).some(Boolean);
  const shown = {
    ...filters,
    status: filters.status ?? STATUSES_BY_TAB[tab].join(),
  };
  const query = useEnrolments(shown);
  const tasks = useEnrolmentTasks().data;
  const columns = enrolmentColumns(tab, t);
  const open = ({ id }) => navigation.navigate('Enrolment', { id });
  const tool = (icon, label, onPress) => (
    <Button compact variant="quiet" {...{ icon, label, onPress }} />
  );
  const offersStalled = tab === 'enrolled' && tasks?.stalled > 0 && !filters.stalled;

  const header = (
    <Column>
      <UnsentConsulting />
      <Row>
        <EnrolmentFilters
          filters={filters}
          onChange={(changes) => navigation.setParams({ tab, ...changes })}
        />
        {offersStalled &&
          tool('alert-triangle', t('list.stalled', { number: tasks.stalled }), () =>
            navigation.setParams({ stalled: 'true' }),
          )}
        {mayEnrol &&
          tool('bar-chart-2', t('common:routes.EnrolmentFigures'), () =>
            navigation.navigate('EnrolmentFigures'),
          )}
      </Row>
      {mayEnrol && tab === 'enrolled' && !isFiltered && (
        <UnenrolledVisits visits={tasks?.unenrolled} />
      )}
      {wide && query.items.length > 0 && <TableHeader columns={columns} />}
    </Column>
  );

  return (
    <Page
      title={t('common:routes.ConsultingList')}
      scroll={false}
      actions={
        <>
          <ExportButton names={['consulting']} filters={shown} />
          <ShareProgress compact iconOnly={!wide} variant={wide ? 'secondary' : 'quiet'} />
        </>
      }
      toolbar={
        <PillTabs
          label={t('fields.status')}
          tabs={tabs.map((value) => ({
            value,
            label: [t(`list.tabs.${value}`), tasks?.[value]].filter(Boolean).join(' '),
          }))}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      }
      footer={
        mayEnrol && (
          <ActionBar>
            <Button
              icon="plus"
              label={t('common:routes.Enrol')}
              onPress={() => navigation.navigate('Enrol', { programme: filters.programme })}
            />
          </ActionBar>
        )
      }
    >
      <PagedList
        query={query}
        gap={wide ? null : 'md'}
        header={header}
        renderItem={({ item }) =>
          wide ? (
            <TableRow columns={columns} row={item} onPress={open} />
          ) : (
            <EnrolmentRow enrolment={item} tab={tab} onPress={() => open(item)} />
          )
        }
        empty={<NoEnrolments {...{ tab, isFiltered }} />}
      />
    </Page>
  );
}
