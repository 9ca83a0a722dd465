import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBizRegNo } from '../../../rules/text.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import FieldFrame, { fieldStyles } from '../../components/FieldFrame';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { usePremisesList } from '../../hooks/premises';
import { spacing } from '../../theme';
import PremisesSearchField from './PremisesSearchField';

function Matches({ onChoose }) {
  const { t } = useTranslation('premises');
  const [search, setSearch] = useState('');
  const query = usePremisesList({ search });
  const renderItem = ({ item }) => (
    <Card onPress={() => onChoose(item)} style={styles.match}>
      <AppText bold>{item.name}</AppText>
      <AppText variant="secondary">
        {[formatBizRegNo(item.bizRegNo), item.address].filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
  return (
    <>
      <PremisesSearchField onSearch={setSearch} autoFocus />
      <PagedList
        query={query}
        renderItem={renderItem}
        gap="sm"
        empty={<EmptyState icon="search" title={t('list.notFound')} message={t('search.help')} />}
      />
    </>
  );
}

/** Chooses a premises by searching. `value` is null, or anything with the premises' `name`. */
export default function PremisesPicker({ value, onChange, label, error, optional }) {
  const { t } = useTranslation('premises');
  const [open, setOpen] = useState(false);
  const title = label ?? t('picker.label');
  const shown = value?.name ?? t(optional ? 'picker.any' : 'picker.choose');

  function choose(premises) {
    setOpen(false);
    onChange(premises);
  }

  return (
    <FieldFrame label={title} error={error}>
      {() => (
        <Row wrap={false}>
          <Touchable
            aria-label={`${title}: ${shown}`}
            onPress={() => setOpen(true)}
            style={[fieldStyles.box, styles.box, error && fieldStyles.invalid]}
          >
            <AppText tone={value ? undefined : 'neutral'}>{shown}</AppText>
            <Icon name="search" tone="action" />
          </Touchable>
          {optional && value && (
            <Button
              variant="quiet"
              iconOnly
              icon="x"
              label={t('picker.clear')}
              onPress={() => onChange(null)}
            />
          )}
          <Dialog
            visible={open}
            title={t('picker.choose')}
            scroll={false}
            onClose={() => setOpen(false)}
          >
            <Matches onChoose={choose} />
          </Dialog>
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  match: { gap: 0, paddingVertical: spacing.md },
});
