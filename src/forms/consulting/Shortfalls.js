import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findingsOf } from '../../../rules/reports/findings.js';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { useLastFindings } from '../../hooks/premises';
import { useTemplate } from '../../hooks/checklists';
import { colors, layout, spacing } from '../../theme';
import { findingText } from '../../utils/i18n/reports/items';

const withLine = (text, line) =>
  text.includes(line) ? text : `${text}${/(^|\n)$/.test(text) ? '' : '\n'}${line}`;

function useLatestShortfalls(premisesId) {
  const { t, i18n } = useTranslation();
  const { officer, self } = useLastFindings(premisesId).data ?? {};
  const report = !officer || self?.submittedAt > officer.submittedAt ? self : officer;
  const items = useTemplate(report?.templateVersion).data?.items;
  if (!report || !items) return { shortfalls: [] };
  const translated = items.map((item) => itemInLanguage(item, i18n.language));
  const found = findingsOf({ items: translated, answers: report.answers }).values();
  const shortfalls = [...found].map(({ item, answer }) => ({
    item,
    violation: findingText(item, answer, t),
    heading: `• ${item.title}: `,
  }));
  return { report, shortfalls };
}

function ShortfallList({ form, shortfalls }) {
  const { t } = useTranslation('consulting');
  const written = useWatch({ control: form.control, name: 'findings' });
  const isAdded = ({ heading }) => written.includes(heading);
  const remaining = shortfalls.filter((shortfall) => !isAdded(shortfall));

  function add(chosen) {
    let { findings, recommendations } = form.getValues();
    for (const { item, violation, heading } of chosen) {
      findings = withLine(findings, heading + violation);
      recommendations = withLine(recommendations, `• ${item.improvementText}`);
    }
    form.set({ findings, recommendations });
  }

  return (
    <View>
      {shortfalls.map((shortfall) => {
        const { item, violation } = shortfall;
        const added = isAdded(shortfall);
        return (
          <Touchable
            key={item.code}
            aria-label={`${t(added ? 'form.added' : 'common:actions.add')}: ${item.title} ${violation}`}
            onPress={() => added || add([shortfall])}
            style={styles.shortfall}
          >
            <Icon name={added ? 'check-circle' : 'plus-circle'} tone={added ? 'good' : 'action'} />
            <View style={styles.words}>
              <AppText bold>{item.title}</AppText>
              <AppText variant="secondary" numberOfLines={2}>
                {violation}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      {shortfalls.length > 1 && (
        <Button
          variant="quiet"
          label={t('form.addAll')}
          disabled={remaining.length === 0}
          onPress={() => add(remaining)}
        />
      )}
    </View>
  );
}

/** The latest report's shortfalls. A tap adds one to the findings, and its improvement below. */
export default function Shortfalls({ form, premisesId }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { report, shortfalls } = useLatestShortfalls(premisesId);
  if (shortfalls.length === 0) return null;
  const source = `${t(`common:assessmentType.${report.type}`)} · ${format.date(report.submittedAt)}`;
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        compact
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('form.shortfalls', { found: shortfalls.length })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <>
          <AppText variant="secondary">
            {wholeDates(`${source}\n${t('form.shortfallsHint')}`)}
          </AppText>
          <ShortfallList form={form} shortfalls={shortfalls} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  shortfall: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.target,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1 },
});
