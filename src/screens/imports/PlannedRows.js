import { useTranslation } from 'react-i18next';
import { formatBizRegNo } from '../../../rules/text.js';
import useFormat from '../../hooks/useFormat';
import RowList from './RowList';

const joined = (parts) => parts.filter(Boolean).join(' · ');
const shown = (field, value) => (field === 'bizRegNo' ? formatBizRegNo(value) : value);

function useWording() {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const labelled = (field, value) => value && `${t(`fields.${field}`)}: ${shown(field, value)}`;
  const dated = (field, day) => labelled(field, day && format.day(day));
  const termLine = (term) =>
    term &&
    joined([
      t('common:designation.designated'),
      dated('designatedFrom', term.designatedFrom),
      dated('validUntil', term.validUntil),
      labelled('designationNo', term.designationNo),
    ]);
  return { t, labelled, dated, termLine };
}

export function Closings({ closings }) {
  const { t, dated } = useWording();
  return (
    <RowList
      tone="attention"
      title={t('closings.title')}
      note={t('closings.note')}
      items={closings}
      linesOf={({ name, address, closedOn }) => [name, address, dated('closedOn', closedOn)]}
    />
  );
}

export function Changes({ changes, updated }) {
  const { t, termLine } = useWording();
  const changeLine = ({ field, from, to }) =>
    `${t(`fields.${field}`)}: ${shown(field, from) || t('changes.blank')} → ${shown(field, to)}`;
  return (
    <RowList
      title={t('changes.title')}
      note={updated > changes.length && t('changes.cut', { shown: changes.length })}
      items={changes}
      linesOf={({ name, fields, term }) => [name, ...fields.map(changeLine), termLine(term)]}
    />
  );
}

export function FirstRows({ firstRows }) {
  const { t, labelled, termLine } = useWording();
  const linesOf = (premises) => [
    `${premises.name} (${t(`outcome.${premises.outcome}`)})`,
    premises.address,
    joined(
      ['neighbourhood', 'category', 'phone', 'licenceNo', 'bizRegNo'].map((field) =>
        labelled(field, premises[field]),
      ),
    ),
    termLine(premises.term),
  ];
  return <RowList title={t('firstRows')} items={firstRows} linesOf={linesOf} />;
}
