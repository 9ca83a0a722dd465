import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import { usePremisesList } from '../../hooks/premises';
import FilterDialog from '../FilterDialog';
import NeighbourhoodField from '../premises/NeighbourhoodField';
import PremisesSearchField from '../premises/PremisesSearchField';

function Matches({ chosen, onChange }) {
  const { t } = useTranslation('enrolments');
  const [search, setSearch] = useState('');
  const [neighbourhood, setNeighbourhood] = useState();
  const query = usePremisesList({ search, neighbourhood });
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const unchosen = query.items.filter(({ id }) => !chosenIds.has(id));
  const add = (premises) =>
    onChange([...chosen, ...premises.map(({ id, name }) => ({ id, name }))]);
  const renderItem = ({ item }) => (
    <Checkbox
      label={item.name}
      description={item.address}
      value={chosenIds.has(item.id)}
      onChange={(isOn) =>
        isOn ? add([item]) : onChange(chosen.filter(({ id }) => id !== item.id))
      }
    />
  );
  return (
    <>
      <PremisesSearchField onSearch={setSearch} />
      <Row justify="space-between">
        <FilterDialog inUse={neighbourhood ? 1 : 0}>
          <NeighbourhoodField value={neighbourhood} onChange={setNeighbourhood} />
        </FilterDialog>
        <Button
          compact
          variant="quiet"
          label={t('enrol.tickListed', { number: query.items.length })}
          disabled={unchosen.length === 0}
          onPress={() => add(unchosen)}
        />
      </Row>
      <PagedList
        query={query}
        renderItem={renderItem}
        gap="xs"
        empty={
          <EmptyState
            icon="search"
            title={t('premises:list.notFound')}
            message={t('premises:search.help')}
          />
        }
      />
    </>
  );
}

/** Chooses any number of premises, over any number of searches. `value` lists `{id, name}`. */
export default function PremisesChecklist({ value: chosen, onChange, error }) {
  const { t } = useTranslation('enrolments');
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const count = t('enrol.chosen', { count: chosen.length });
  return (
    <>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={2}>
          {count}
        </AppText>
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('enrol.choose')}
          onPress={() => setOpen(true)}
        />
      </Row>
      {Boolean(error) && (
        <AppText role="alert" tone="fail">
          {error}
        </AppText>
      )}
      <View>
        {chosen.map((premises) => (
          <Row key={premises.id} wrap={false}>
            <AppText style={styles.name}>{premises.name}</AppText>
            <Button
              variant="quiet"
              iconOnly
              icon="x"
              label={`${t('common:actions.remove')}: ${premises.name}`}
              onPress={() => onChange(chosen.filter((other) => other !== premises))}
            />
          </Row>
        ))}
      </View>
      <Dialog
        visible={open}
        title={t('enrol.choose')}
        scroll={false}
        onClose={close}
        actions={<Button label={t('enrol.done', { number: chosen.length })} onPress={close} />}
      >
        <Matches chosen={chosen} onChange={onChange} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
