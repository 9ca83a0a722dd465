import { StyleSheet, View } from 'react-native';
import {
  meetsStandard,
  restOf,
  stillFine,
  unanswered,
} from '../../../rules/assessments/shortcuts.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PageWidth from '../../components/PageWidth';
import useAnnouncement from '../../hooks/useAnnouncement';
import { spacing, tones } from '../../theme';
import { EARLIER, pageTitle } from './pages';
import { onwardPage } from './progress';
import { useProgress, useWizard } from './WizardContext';

// One edit, so that the device stores all of the answers or none.
function answerAll({ id, drafts }, items, patchOf) {
  const { withAnswer } = drafts.kinds.assessment;
  const touchedAt = Date.now();
  drafts.edit(id, (content) =>
    items.reduce(
      (changed, item) => withAnswer(changed, item.code, { ...patchOf(item), touchedAt }),
      content,
    ),
  );
}

// Until the earlier findings are known, any item may be one of them.
const restOn = (page, earlier, { byCode }) =>
  restOf(page.items, byCode, (code) => earlier.isLoading || earlier.byCode.get(code)?.finding);

/** Answers the rest of the page as fine, and goes on to what is still unanswered. */
export function sayRestIsFine(wizard, page, earlier) {
  const { pages, moves, readProgress } = wizard;
  const items = restOn(page, earlier, readProgress());
  if (items.length === 0) return;
  answerAll(wizard, items, meetsStandard);
  moves.toNextOpenOn(onwardPage(pages, page, readProgress()), { page, items });
}

export function RestIsFineButton({ page, earlier, style }) {
  const wizard = useWizard();
  const count = useProgress((progress) => restOn(page, earlier, progress).length);
  if (count === 0 || page.key === EARLIER.key) return null;
  return (
    <Button
      // A second tap must not answer the section that the first one opened.
      key={page.key}
      label={wizard.t('rest.action', { count })}
      icon="check"
      variant="secondary"
      onPress={() => sayRestIsFine(wizard, page, earlier)}
      style={style}
    />
  );
}

/** Says what "the rest is fine" has just answered, and can take it back. */
export function RestIsFineNotice({ answered: { page, items } }) {
  const wizard = useWizard();
  const { t, moves, readProgress } = wizard;
  const words = t(`rest.done.${page.step}`, { page: pageTitle(page, t), count: items.length });
  useAnnouncement(words);

  function undo() {
    answerAll(wizard, stillFine(items, readProgress().byCode), unanswered);
    moves.toPage(page);
  }

  return (
    <View style={styles.notice}>
      <PageWidth style={styles.line}>
        <AppText role="status" variant="secondary" tone="good" bold>
          {words}
        </AppText>
        <Button label={t('rest.undo')} icon="rotate-ccw" variant="quiet" compact onPress={undo} />
      </PageWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: tones.good.wash },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
