import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import PillTabs from '../../components/PillTabs';
import useFormat from '../../hooks/useFormat';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import newId from '../../platform/newId';
import { entryOf, newEntry, settled } from './entries';
import EntryCard from './EntryCard';
import HelpOffer from './HelpOffer';
import PublishBar from './PublishBar';
import review from './review';

export default function ChecklistEditor({ current, edits, unsaved, change }) {
  const { t } = useTranslation('checklists');
  const format = useFormat();
  const [area, setArea] = useState(AREAS[0]);
  const [openKey, setOpenKey] = useState(null);
  useLeaveGuard(unsaved);

  const untouched = { basedOnVersion: current.version, entries: current.items.map(entryOf) };
  const { basedOnVersion, entries } = edits ?? untouched;
  const verdict = review(entries, current);
  const inArea = (name) => entries.filter((entry) => entry.area === name);
  const shown = inArea(area);

  const changeEntries = (update) =>
    change((latest) => {
      const before = latest ?? untouched;
      return { ...before, entries: update(before.entries) };
    });

  const open = (key) => {
    const settle = (entry) => (entry.key === key ? settled(entry) : entry);
    change((latest) => latest && { ...latest, entries: latest.entries.map(settle) });
    setOpenKey(key);
  };

  function add() {
    const key = newId();
    const usedCodes = [...current.retiredCodes, ...current.items.map(({ code }) => code)];
    changeEntries((all) => [...all, newEntry({ key, area, entries: all, usedCodes })]);
    setOpenKey(key);
  }

  function show(entry) {
    setArea(entry.area);
    open(entry.key);
  }

  // What was typed after the question was asked, here or in another tab, stays.
  function finish() {
    change((latest) => (JSON.stringify(latest) === JSON.stringify(edits) ? null : latest));
    setOpenKey(null);
  }

  const tabs = AREAS.map((value) => ({
    value,
    label: t(`common:area.${value}`),
    detail: t('items', { count: inArea(value).length }),
  }));

  return (
    <Page
      title={t('common:routes.AdminChecklist')}
      narrow
      footer={
        <PublishBar
          {...{ current, edits, unsaved, verdict }}
          onTry={() => setOpenKey(null)}
          onShow={show}
          onFinished={finish}
        />
      }
    >
      <AppText bold>
        {t('version', {
          version: current.version,
          date: format.date(current.publishedAt),
        })}
      </AppText>
      <Notice>{t('unofficial')}</Notice>
      {basedOnVersion !== current.version && (
        <Notice tone="attention">{t('overtaken', { version: current.version })}</Notice>
      )}
      <HelpOffer entries={entries} changeEntries={changeEntries} />
      <PillTabs label={t('areas')} tabs={tabs} value={area} onChange={setArea} />
      <Column role="list">
        {shown.map((entry, index) => (
          <EntryCard
            key={entry.key}
            entry={entry}
            problems={verdict.problems.get(entry.key)}
            isOpen={entry.key === openKey}
            isFirst={index === 0}
            isLast={index === shown.length - 1}
            onOpen={open}
            changeEntries={changeEntries}
          />
        ))}
      </Column>
      <Button label={t('add')} icon="plus" variant="secondary" onPress={add} />
    </Page>
  );
}
