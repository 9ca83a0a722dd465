import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import OfficerField from '../../forms/premises/OfficerField';
import { useAssignNeighbourhood, useNeighbourhoods } from '../../hooks/inCharge';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';

function Neighbourhood({ name, premisesCount, officerId }) {
  const { t } = useTranslation('premises');
  const assign = useAssignNeighbourhood();
  const choose = (id) =>
    assign.mutate(
      { neighbourhood: name, officerId: id || null },
      {
        onSuccess: ({ changed }) => showToast(t('inCharge.assigned', { name, count: changed })),
        onError: (error) => showToast(errorText(error, 'premises'), 'fail'),
      },
    );
  return (
    <OfficerField
      label={`${name} · ${t('list.count', { count: premisesCount })}`}
      value={assign.isPending ? assign.variables.officerId : officerId}
      onChange={choose}
    />
  );
}

export default function AdminNeighbourhoodsScreen() {
  const { t } = useTranslation('premises');
  const empty = (
    <EmptyState icon="map" title={t('inCharge.empty')} message={t('inCharge.emptyHelp')} />
  );
  return (
    <Page title={t('common:routes.AdminNeighbourhoods')} narrow>
      <QueryState query={useNeighbourhoods()} isEmpty={({ items }) => !items.length} empty={empty}>
        {({ items }) => (
          <Card>
            <Column gap="lg">
              <AppText>{t('inCharge.about')}</AppText>
              {items.map((neighbourhood) => (
                <Neighbourhood key={neighbourhood.name} {...neighbourhood} />
              ))}
            </Column>
          </Card>
        )}
      </QueryState>
    </Page>
  );
}
