import { useState } from 'react';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../../../rules/vocabulary.js';
import Button from '../../../components/Button';
import ChoiceGroup from '../../../components/ChoiceGroup';
import Dialog from '../../../components/Dialog';
import useTranslation from '../../../utils/useTranslation';

const FILTERS = [
  { name: 'designation', label: 'designation.title', values: DESIGNATIONS },
  { name: 'consultingStatus', label: 'consulting', values: CONSULTING_STATUSES },
];

/** The filters among a route's params. A value that we do not know is no filter. */
export const filtersIn = (params) =>
  Object.fromEntries(
    FILTERS.map(({ name, values }) => [name, values.find((value) => value === params[name])]),
  );

export default function PremisesFilters({ filters, onChange }) {
  const { t } = useTranslation('premises');
  const [open, setOpen] = useState(false);
  const number = Object.values(filters).filter(Boolean).length;
  const close = () => setOpen(false);

  return (
    <>
      <Button
        compact
        variant={number > 0 ? 'primary' : 'secondary'}
        icon="filter"
        label={number > 0 ? t('list.filtersOn', { number }) : t('list.filters')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={t('list.filters')}
        onClose={close}
        actions={<Button label={t('common:actions.done')} onPress={close} />}
      >
        {FILTERS.map(({ name, label, values }) => (
          <ChoiceGroup
            key={name}
            label={t(label)}
            options={[
              { value: '', label: t('list.any') },
              ...values.map((value) => ({ value, label: t(`common:${name}.${value}`) })),
            ]}
            value={filters[name] ?? ''}
            onChange={(value) => onChange({ [name]: value || undefined })}
          />
        ))}
      </Dialog>
    </>
  );
}
