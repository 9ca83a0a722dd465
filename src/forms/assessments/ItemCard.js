import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import inFlow from '../../platform/inFlow';
import { layout, spacing } from '../../theme';
import AnswerTiles from './AnswerTiles';
import { isBetween, toneOf } from './choices';
import Consequence from './Consequence';
import Details from './Details';
import DetailsSummary from './DetailsSummary';
import EarlierAnswers from './EarlierAnswers';
import FocusTarget from './FocusTarget';
import FoldLink from './FoldLink';
import HowToJudge, { hasHelp } from './HowToJudge';
import { stripes } from './toneStyles';
import useItem from './useItem';
import { useWizard } from './WizardContext';

const NARROWEST_HALF = 310;

function Question({ item, earlier }) {
  const { t } = useWizard();
  const { code, area, improvementText } = item;
  const guidance = area === 'common' && improvementText;
  return (
    <View style={styles.half}>
      <AppText variant="cardTitle" level={3}>
        {`${code} ${item.title}`}
      </AppText>
      <AppText>{item.criterion}</AppText>
      <AppText variant="secondary">{`${t('item.standard')} ${item.standard}`}</AppText>
      {Boolean(guidance) && (
        <AppText variant="secondary">{`${t('item.guidance')} ${guidance}`}</AppText>
      )}
      {earlier && <EarlierAnswers earlier={earlier} />}
    </View>
  );
}

function Folds({ item, detailsLabel, onUnfold }) {
  const { t } = useWizard();
  const [showsHelp, setShowsHelp] = useState(false);
  return (
    <>
      <View style={styles.links}>
        {hasHelp(item) && (
          <FoldLink
            label={t('help.title')}
            isUnfolded={showsHelp}
            onPress={() => setShowsHelp(!showsHelp)}
          />
        )}
        {detailsLabel && <FoldLink label={t(detailsLabel)} onPress={onUnfold} />}
      </View>
      {showsHelp && <HowToJudge item={item} />}
    </>
  );
}

const DETAILS_LABELS = { basic: 'note.add', general: 'note.addOrScore' };

/** An item as an operator sees it, with room to read and help in judging it. */
export default function ItemCard({ item, page, earlier, isAimedAt }) {
  const { choicesFor } = useWizard();
  const { code, area } = item;
  const choices = choicesFor(item);
  const state = useItem({ item, page, isAimedAt }, choices);
  const { value, isFinding, wrong, hasDetails, isUnfolded, focus, commands } = state;
  const { choose, edit, goOn, unfold } = state;
  const hasFields = area !== 'common' && isUnfolded;

  return (
    <FocusTarget
      name={code}
      label={`${code} ${item.title}`}
      commands={commands}
      style={[cardStyle, styles.card, stripes[wrong ? 'fail' : toneOf(choices, value)]]}
    >
      <Question item={item} earlier={earlier} />
      <View style={styles.half}>
        <AnswerTiles label={item.criterion} choices={choices} value={value} onChoose={choose} />
        {hasDetails && !isUnfolded && (
          <DetailsSummary {...{ item, isFinding }} hasOwnScore={isBetween(choices, value)} />
        )}
        <Folds
          item={item}
          detailsLabel={!isUnfolded && DETAILS_LABELS[area]}
          onUnfold={() => unfold(area === 'basic' && 'note')}
        />
        {hasFields && area === 'basic' && <Consequence item={item} verdict={value} />}
        {hasFields && (
          <Details {...{ item, isFinding, wrong, focus }} onChange={edit} onDone={goOn} />
        )}
      </View>
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.md,
    paddingBottom: spacing.sm,
    borderLeftWidth: layout.stripe,
    // When one card grows, a browser then moves those below it without painting them again.
    ...Platform.select({ web: { contain: 'content' } }),
  },
  half: { ...inFlow, flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_HALF, gap: spacing.sm },
  links: {
    ...inFlow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
