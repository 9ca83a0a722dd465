import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import inFlow from '../../platform/inFlow';
import { colors, layout, spacing } from '../../theme';
import { BASIC_TONES } from '../../utils/i18n/reports/verdictTones';
import AnswerTiles from './AnswerTiles';
import { isBetween, recheckChoices, toneOf } from './choices';
import Details from './Details';
import DetailsSummary from './DetailsSummary';
import EarlierAnswers from './EarlierAnswers';
import FocusTarget from './FocusTarget';
import HowToJudge, { hasHelp } from './HowToJudge';
import { EARLIER } from './pages';
import { stripes } from './toneStyles';
import useItem from './useItem';
import { useWizard } from './WizardContext';

const NARROWEST_QUESTION = 130;
const LINE_HEIGHT = 18;

// On a phone the standard has the row's whole width, under the choices. Elsewhere it runs on.
function Question({ item, isUnfolded, onPress }) {
  const { wide, hasPanel } = useWizard();
  const variant = hasPanel ? 'secondary' : 'caption';
  return (
    <Touchable aria-expanded={isUnfolded} onPress={onPress} style={styles.question}>
      <AppText variant={variant} style={styles.criterion}>
        <AppText variant={wide ? variant : 'secondary'} bold style={styles.title}>
          {`${item.code} ${item.title}`}
        </AppText>
        {`${wide ? ' ' : '\n'}${item.criterion}`}
        {wide && <AppText variant={variant} style={styles.line}>{` ${item.standard}`}</AppText>}
      </AppText>
    </Touchable>
  );
}

function Unfolded({ item, scrollsIntoView, children }) {
  const { moves } = useWizard();
  const [scrolls] = useState(scrollsIntoView);
  useLayoutEffect(() => {
    if (scrolls) moves.reveal(item.code, { isNudge: true });
  }, [scrolls, moves, item.code]);
  return <View style={styles.unfolded}>{children}</View>;
}

function Consequence({ verdict }) {
  const { t } = useWizard();
  return (
    <AppText variant="caption" bold tone={BASIC_TONES[verdict]}>
      {t(`consequence.${verdict}`)}
    </AppText>
  );
}

function recheckValue(value, isFinding) {
  if (isFinding) return 'open';
  return value === undefined || value === null ? null : 'fixed';
}

/** An item as an officer sees it: a ruled line of the checklist, whose finding opens in place. */
export default function ItemRow({ item, page, earlier, wasVerified, isAimedAt, onRestIsFine }) {
  const { t, reportText, wide, hasPanel, choicesFor } = useWizard();
  const { code, area } = item;
  const isRecheck = page.key === EARLIER.key;
  const marks = choicesFor(item);
  const choices = isRecheck ? recheckChoices(item, earlier.finding, t) : marks;
  const state = useItem({ item, page, isAimedAt, onRestIsFine }, choices);
  const { value, isFinding, wrong, hasDetails, isUnfolded, focus, choose } = state;

  return (
    <FocusTarget
      name={code}
      label={`${code} ${item.title}`}
      commands={state.commands}
      style={[
        styles.row,
        (!wide || hasPanel) && styles.padded,
        stripes[wrong ? 'fail' : toneOf(marks, value)],
      ]}
    >
      <View style={styles.head}>
        <Question
          {...{ item, isUnfolded }}
          onPress={() => (isUnfolded ? state.fold() : state.unfold())}
        />
        <AnswerTiles
          label={item.criterion}
          choices={choices}
          value={isRecheck ? recheckValue(value, isFinding) : value}
          isSmall
          onChoose={choose}
        />
      </View>
      {!wide && <AppText variant="caption">{item.standard}</AppText>}
      {earlier && (
        <EarlierAnswers earlier={earlier} isBrief={!isRecheck && (isFinding || !isUnfolded)} />
      )}
      {isFinding && wasVerified && (
        <Chip label={reportText('items.repeat')} tone="fail" icon="repeat" />
      )}
      {hasDetails && !isUnfolded && (
        <DetailsSummary {...{ item, isFinding }} hasOwnScore={isBetween(marks, value)} />
      )}
      {isUnfolded && (
        <Unfolded item={item} scrollsIntoView={state.isUnfoldedByUser}>
          {isFinding && area === 'basic' && (
            <Row justify="space-between" wrap={false}>
              <Consequence verdict={value} />
              {isRecheck && (
                <AnswerTiles
                  label={t('earlier.howBad')}
                  choices={marks.slice(1)}
                  value={value}
                  isSmall
                  onChoose={choose}
                />
              )}
            </Row>
          )}
          {area === 'common' && Boolean(item.improvementText) && (
            <AppText variant="secondary">{`${t('item.guidance')} ${item.improvementText}`}</AppText>
          )}
          {area !== 'common' && (
            <Details
              {...{ item, isFinding, wrong, focus }}
              onChange={state.edit}
              onDone={state.goOn}
            />
          )}
          {!isFinding && hasHelp(item) && <HowToJudge item={item} />}
        </Unfolded>
      )}
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: 0,
    borderLeftWidth: layout.stripe,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    ...Platform.select({ web: { contain: 'content', outlineOffset: -2 } }),
  },
  padded: { paddingVertical: spacing.xs + 1, paddingRight: spacing.sm },
  head: {
    ...inFlow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  question: {
    ...inFlow,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST_QUESTION,
    justifyContent: 'center',
    minHeight: layout.target,
  },
  title: { color: colors.blue, lineHeight: LINE_HEIGHT },
  criterion: { color: colors.text, lineHeight: LINE_HEIGHT },
  line: { lineHeight: LINE_HEIGHT },
  unfolded: { ...inFlow, gap: spacing.xs + 2, paddingVertical: spacing.xs },
});
