import { useTranslation } from 'react-i18next';
import { isAnswered } from '../../../rules/assessments/answers.js';
import { itemCodeOf, partsOf } from '../../../rules/assessments/parts.js';
import { SIGNATURE_FIELDS } from '../../../rules/assessments/signatures.js';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { useTemplate } from '../../hooks/checklists';
import { useDraft } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { partsToRestore } from '../../stores/outbox/merging';
import { describeAnswer } from '../../utils/i18n/reports/items';
import { describeSignature, signatureText } from '../../utils/i18n/reports/signatures';

/** The parts in which a conflict copy differs from its draft, each as both have it. */
export default function ConflictingAnswers({ id, copy }) {
  const { t, i18n } = useTranslation('outbox');
  const { t: reportText } = useTranslation('reports');
  const format = useFormat();
  const content = useDraft(id, (entry) => entry.content);
  const items = useTemplate(content.templateVersion).data?.items ?? [];
  const shown = partsOf(content);

  function inWords(name, item, value) {
    if (SIGNATURE_FIELDS.includes(name)) return signatureText(describeSignature(name, value, t));
    if (!item) return (typeof value === 'string' && value) || t('conflict.blank');
    const { note, photoIds, correctedOnSite, correctBy } = value ?? {};
    const words = [
      isAnswered(item, value)
        ? describeAnswer({ ...item, answer: value }, reportText).label
        : t('conflict.blank'),
      note,
      photoIds?.length > 0 && t('conflict.photos', { count: photoIds.length }),
      correctedOnSite && reportText('items.correctedOnSite'),
      correctBy && t('conflict.correctBy', { day: format.day(correctBy) }),
    ];
    return words.filter(Boolean).join(' · ');
  }

  return partsToRestore(content, copy).map(([name, other]) => {
    const code = itemCodeOf(name);
    const item = items.find((one) => one.code === code);
    const title = item ? `${code} ${itemInLanguage(item, i18n.language).title}` : code;
    return (
      <Column key={name} gap="xs">
        <AppText bold>{title ?? t(`conflict.fields.${name}`)}</AppText>
        <AppText>{t('conflict.shown', { answer: inWords(name, item, shown.get(name)) })}</AppText>
        <AppText>{t('conflict.other', { answer: inWords(name, item, other) })}</AppText>
      </Column>
    );
  });
}
