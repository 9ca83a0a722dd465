import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { itemInLanguage } from '../../../rules/checklists/itemTexts.js';
import ActionBar from '../../components/ActionBar';
import Busy from '../../components/Busy';
import FormScroll from '../../components/FormScroll';
import Page from '../../components/Page';
import { useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';
import useWideScreen from '../../hooks/useWideScreen';
import { choicesOf } from './choices';
import ItemsPage from './ItemsPage';
import KeyGuide, { HAS_KEYBOARD } from './KeyGuide';
import PageActions from './PageActions';
import { EARLIER, earlierPageOf, pagesOf, REVIEW } from './pages';
import { createProgressReader, remembering } from './progress';
import { RestIsFineButton, RestIsFineNotice } from './RestIsFine';
import ReviewPage from './ReviewPage';
import { ScoreLine } from './RunningScore';
import SectionLinks from './SectionLinks';
import SidePanel from './SidePanel';
import StepTabs from './StepTabs';
import useConflictInView from './useConflictInView';
import { useEarlier, useWaitToBegin } from './useEarlier';
import useMoves from './useMoves';
import usePinning from './usePinning';
import { WizardContext } from './WizardContext';

// From this width an officer's rows leave room for the side panel.
const PANEL_BESIDE_ROWS = 1000;

function checklistOf({ id, template, drafts, format, language, t }) {
  const { premisesId, type, startedAt } = drafts.read(id).content;
  // Nothing can be due before the assessment's first day, nor be overdue as it is submitted.
  const firstDay = [format.dayOf(startedAt), format.today()].sort().at(-1);
  const byOfficer = type !== 'self';
  const worded = template.items.map((item) => itemInLanguage(item, language));
  const pages = pagesOf(worded, byOfficer);
  const items = pages.flatMap((page) => page.items);
  const reader = createProgressReader(items, firstDay);
  const readProgress = () => reader.read(drafts.read(id).content.answers);
  const choicesOfKind = remembering((_kind, item) => choicesOf(item, t), new Map());
  const choicesFor = (item) => choicesOfKind(`${item.area} ${item.maxScore}`, item);
  const about = { id, drafts, premisesId, byOfficer, firstDay };
  return { ...about, items, pages, reader, readProgress, choicesFor };
}

// Every item asks for the same few labels.
function rememberingPlain(t) {
  const plain = remembering((key) => t(key), new Map());
  return (key, values) => (values ? t(key, values) : plain(key));
}

// Made once, since pages are told apart by identity.
function useChecklist(id, template) {
  const { t, i18n } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const { language } = i18n;
  const drafts = useDraftActions();
  const format = useFormat();
  const [checklist] = useState(() => ({
    ...checklistOf({ id, template, drafts, format, language, t }),
    ...{ t: rememberingPlain(t), reportText, format },
  }));
  return checklist;
}

function Steps({ checklist, earlier, ...props }) {
  const { title, notice, saveStatus, pageKey, onPageChange, onSubmitted, onDiscard } = props;
  const { id, items, byOfficer } = checklist;
  const wide = useWideScreen();
  const { width, fontScale } = useWindowDimensions();
  const hasPanel = byOfficer ? width >= PANEL_BESIDE_ROWS : wide;
  const showsKeys = hasPanel && HAS_KEYBOARD;
  const { pinsSteps, pinsStatus, hasLargeText, measureSteps } = usePinning();
  const cramped = hasLargeText && !wide;
  const scrollRef = useRef(null);
  const earlierPage = earlierPageOf(items, earlier.byCode);
  const pages = earlierPage ? [earlierPage, ...checklist.pages] : checklist.pages;
  const { page, aimedAt, answered, moves } = useMoves(checklist, {
    pages,
    pageKey,
    scrollRef,
    cramped,
  });
  useConflictInView(id, scrollRef);
  const screen = { wide, hasPanel, showsKeys, fontScale };
  const wizard = { ...checklist, ...screen, moves, scrollRef, onSubmitted };
  useEffect(() => onPageChange(page.key), [page.key, onPageChange]);

  // An operator comes to the earlier findings by a button, and only if they wish.
  const sections = <SectionLinks pages={byOfficer ? pages : checklist.pages} current={page} />;
  const isTablet = wide && !hasPanel;
  const steps = (
    <View style={isTablet && styles.stepsAndSections}>
      <View onLayout={measureSteps} style={isTablet && styles.steps}>
        <StepTabs page={page} />
      </View>
      {isTablet && sections}
    </View>
  );
  // On lines of their own, so that the bar keeps its height as the words change.
  const status = !hasPanel && (
    <View>
      <ScoreLine />
      {!wide && saveStatus}
    </View>
  );
  const barStatus = showsKeys ? <KeyGuide step={page.step} byOfficer={byOfficer} /> : status;

  return (
    <WizardContext value={wizard}>
      <Page
        title={title}
        shortTitleBar={cramped}
        actions={wide && saveStatus}
        toolbar={pinsSteps && steps}
        scroll={false}
        footer={
          <>
            {answered && <RestIsFineNotice answered={answered} />}
            <ActionBar status={pinsStatus && barStatus}>
              <PageActions pages={pages} page={page} cramped={cramped || isTablet}>
                {byOfficer && wide && <RestIsFineButton page={page} earlier={earlier} />}
              </PageActions>
            </ActionBar>
          </>
        }
      >
        <View style={styles.columns}>
          <FormScroll
            ref={scrollRef}
            contentContainerStyle={[
              styles.content,
              byOfficer && page !== REVIEW && (isTablet ? styles.densest : styles.dense),
            ]}
          >
            {!pinsSteps && steps}
            {!pinsStatus && status}
            {notice}
            {!wide && sections}
            {page === REVIEW ? (
              <ReviewPage onDiscard={onDiscard} />
            ) : (
              <ItemsPage key={page.key} {...{ page, earlier, earlierPage, aimedAt }} />
            )}
          </FormScroll>
          {hasPanel && <SidePanel pages={pages} page={page} />}
        </View>
      </Page>
    </WizardContext>
  );
}

/** Basic, General, Common and Review for one draft. `notice` and `saveStatus` are nodes. */
export default function Wizard({ id, template, ...props }) {
  const checklist = useChecklist(id, template);
  const { premisesId, byOfficer, readProgress } = checklist;
  const earlier = useEarlier(premisesId, byOfficer);
  const [beginsWithEarlier] = useState(() =>
    props.pageKey ? props.pageKey === EARLIER.key : byOfficer && readProgress().byCode.size === 0,
  );
  if (useWaitToBegin(beginsWithEarlier && earlier.isLoading)) {
    return (
      <Page title={props.title}>
        <Busy />
      </Page>
    );
  }
  return <Steps checklist={checklist} earlier={earlier} {...props} />;
}

const styles = StyleSheet.create({
  // The cards' shadows and outlines need room inside the scrolling area.
  columns: { flex: 1, flexDirection: 'row', marginHorizontal: -spacing.lg },
  content: { gap: spacing.lg, padding: spacing.lg },
  dense: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
  densest: { gap: spacing.sm, paddingVertical: 0, paddingHorizontal: 0 },
  stepsAndSections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  steps: { flexBasis: layout.signInWidth - spacing.xxl },
});
