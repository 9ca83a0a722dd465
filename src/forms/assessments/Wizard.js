import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import ActionBar from '../../components/ActionBar';
import FormScroll from '../../components/FormScroll';
import Page from '../../components/Page';
import { useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../theme';
import useWideScreen from '../../hooks/useWideScreen';
import ItemsPage from './ItemsPage';
import KeyGuide, { HAS_KEYBOARD } from './KeyGuide';
import PageActions from './PageActions';
import { pagesOf, REVIEW } from './pages';
import { createProgressReader } from './progress';
import ReviewPage from './ReviewPage';
import { ScoreLine } from './RunningScore';
import SectionLinks from './SectionLinks';
import SidePanel from './SidePanel';
import StepTabs from './StepTabs';
import useConflictInView from './useConflictInView';
import useMoves from './useMoves';
import usePinning from './usePinning';
import { WizardContext } from './WizardContext';

function checklistOf({ id, template, drafts, format, language }) {
  const { premisesId, type, startedAt } = drafts.read(id).content;
  // Nothing can be due before the assessment's first day, nor be overdue as it is submitted.
  const firstDay = [format.dayOf(startedAt), format.today()].sort().at(-1);
  const pages = pagesOf(template.items.map((item) => itemInLanguage(item, language)));
  const items = pages.flatMap((page) => page.items);
  const reader = createProgressReader(items, firstDay);
  const readProgress = () => reader.read(drafts.read(id).content.answers);
  const byOfficer = type !== 'self';
  return { id, premisesId, byOfficer, firstDay, items, pages, reader, readProgress };
}

// Made once, since pages are told apart by identity.
function useChecklist(id, template) {
  const { language } = useTranslation().i18n;
  const drafts = useDraftActions();
  const format = useFormat();
  const [checklist] = useState(() => checklistOf({ id, template, drafts, format, language }));
  return checklist;
}

/** Basic, General, Common and Review for one draft. `notice` and `saveStatus` are nodes. */
export default function Wizard(props) {
  const { id, template, title, notice, saveStatus } = props;
  const { pageKey, onPageChange, onSubmitted, onDiscard } = props;
  const wide = useWideScreen();
  const showsKeys = wide && HAS_KEYBOARD;
  const { fontScale } = useWindowDimensions();
  const { pinsSteps, pinsStatus, hasLargeText, measureSteps } = usePinning();
  const cramped = hasLargeText && !wide;
  const scrollRef = useRef(null);
  const checklist = useChecklist(id, template);
  const { page, moves } = useMoves(checklist, { pageKey, scrollRef, cramped });
  useConflictInView(id, scrollRef);
  const wizard = { ...checklist, moves, scrollRef, onSubmitted, wide, showsKeys, fontScale };
  useEffect(() => onPageChange(page.key), [page.key, onPageChange]);

  const steps = (
    <View onLayout={measureSteps}>
      <StepTabs page={page} />
    </View>
  );
  // On lines of their own, so that the bar keeps its height as the words change.
  const status = !wide && (
    <View>
      <ScoreLine />
      {saveStatus}
    </View>
  );
  const barStatus = showsKeys ? <KeyGuide step={page.step} /> : status;

  return (
    <WizardContext value={wizard}>
      <Page
        title={title}
        shortTitleBar={cramped}
        actions={wide && saveStatus}
        toolbar={pinsSteps && steps}
        scroll={false}
        footer={
          <ActionBar status={pinsStatus && barStatus}>
            <PageActions page={page} cramped={cramped} />
          </ActionBar>
        }
      >
        <View style={styles.columns}>
          <FormScroll ref={scrollRef} contentContainerStyle={styles.content}>
            {!pinsSteps && steps}
            {!pinsStatus && status}
            {notice}
            {!wide && <SectionLinks step={page.step} current={page} />}
            {page === REVIEW ? (
              <ReviewPage onDiscard={onDiscard} />
            ) : (
              <ItemsPage key={page.key} page={page} />
            )}
          </FormScroll>
          {wide && <SidePanel page={page} />}
        </View>
      </Page>
    </WizardContext>
  );
}

const styles = StyleSheet.create({
  // The cards' shadows and outlines need room inside the scrolling area.
  columns: { flex: 1, flexDirection: 'row', marginHorizontal: -spacing.lg },
  content: { gap: spacing.lg, padding: spacing.lg },
});
