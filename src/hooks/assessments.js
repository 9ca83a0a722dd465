import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { carryAnswers, itemDigests } from '../../rules/assessments/carryOver.js';
import { confirm } from '../stores/confirm';
import { useUser } from '../stores/session';
import { draftsLike } from '../stores/outbox/entry';
import { showToast } from '../stores/toast';
import { errorText } from '../utils/i18n/errorText';
import unlessSlow from '../utils/unlessSlow';
import { templateToStartOn, useTemplate } from './checklists';
import { useDraftActions } from './outbox';
import { useLastFindings } from './premises';
import useFormat from './useFormat';

const checklistFields = ({ id, version, items }) => ({
  templateId: id,
  templateVersion: version,
  local: { itemDigests: itemDigests(items) },
});

/**
 * The query for the checklist that an assessment is answered on. It has no data, and `isLost`, if
 * a restore has given that version's number to another.
 */
export function useTemplateOf({ templateVersion, templateId } = {}) {
  const query = useTemplate(templateVersion);
  if (!templateId) return query;
  const isLost = query.data ? query.data.id !== templateId : query.error?.status === 404;
  return isLost ? { ...query, data: undefined, isLost } : query;
}

/** Notes what the items ask in a draft that another device began. */
export function useNoteItems(id, template) {
  const drafts = useDraftActions();
  useEffect(() => {
    const content = drafts.read(id)?.content;
    if (!template || content?.templateId !== template.id || content.local?.itemDigests) return;
    drafts.edit(id, ({ local }) => ({ local: { ...local, ...checklistFields(template).local } }));
  }, [drafts, id, template]);
}

/** Returns `carry(id, open)`, which moves the answers that still fit to the current checklist. */
export function useCarryToNewChecklist() {
  const { t } = useTranslation('outbox');
  const drafts = useDraftActions();
  return async function carry(id, open) {
    const template = await templateToStartOn().catch((error) =>
      showToast(errorText(error), 'fail'),
    );
    if (!template) return;
    const { content } = drafts.read(id);
    const { answers, left } = carryAnswers(
      content.answers,
      content.local?.itemDigests,
      template.items,
    );
    const sure = await confirm({
      title: t('refused.toNewChecklist'),
      message: t(left > 0 ? 'carry.some' : 'carry.all', { left }),
      confirmLabel: t('carry.confirm'),
    });
    if (sure) open(drafts.carryOn(id, { ...checklistFields(template), answers }));
  };
}

/**
 * Returns `start({ premises: { id, name }, type })`, which opens the wizard and resolves to the
 * draft's id, or to null if none was opened. An unfinished draft is offered instead of a second.
 */
export function useStartAssessment() {
  const { t } = useTranslation('assessments');
  const format = useFormat();
  const navigation = useNavigation();
  const drafts = useDraftActions();
  const starting = useRef(false);
  // Keeps the checklist and an operator's last answers ready for a start with no connection.
  useTemplate('current');
  useLastFindings(useUser().premisesId);

  async function offerToContinue({ id, updatedAt }) {
    const wanted = await confirm({
      title: t('start.openTitle'),
      message: t('start.openMessage', { time: format.dateTime(updatedAt) }),
      confirmLabel: t('start.continue'),
    });
    return wanted ? id : null;
  }

  async function open(premises, type) {
    // Another device or tab may have begun one since this screen last asked.
    const [{ value: template, reason: error }] = await Promise.allSettled([
      templateToStartOn(),
      unlessSlow(drafts.checkDrafts()),
    ]);
    const { entries } = drafts.store.getState();
    const [unfinished] = draftsLike(entries, { premisesId: premises.id, type });
    if (unfinished) return offerToContinue(unfinished);
    if (error) {
      showToast(error.transient ? t('start.noChecklist') : errorText(error), 'fail');
      return null;
    }
    return drafts.begin('assessment', {
      premisesId: premises.id,
      premisesName: premises.name,
      ...checklistFields(template),
      type,
    });
  }

  return async function start({ premises, type }) {
    if (starting.current || !navigation.isFocused()) return null;
    starting.current = true;
    try {
      const id = await open(premises, type);
      if (id) navigation.navigate('Assessment', { id });
      return id;
    } finally {
      starting.current = false;
    }
  };
}

/** Returns `discard(id)`, which asks first and resolves to whether the draft was discarded. */
export function useDiscardAssessment() {
  const { t } = useTranslation('assessments');
  const drafts = useDraftActions();

  return async function discard(id) {
    const sure = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('discard.keep'),
      danger: true,
    });
    if (sure) await drafts.discard(id);
    return sure;
  };
}
