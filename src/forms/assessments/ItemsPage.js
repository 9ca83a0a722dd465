import { StyleSheet, View } from 'react-native';
import { BONUS_CAP } from '../../../rules/assessments/scoring.js';
import { isRepeat } from '../../../rules/corrections/repeats.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import { colors, spacing } from '../../theme';
import ItemCard from './ItemCard';
import ItemRow from './ItemRow';
import { EARLIER, pageTitle } from './pages';
import { RestIsFineButton, sayRestIsFine } from './RestIsFine';
import { useProgress, useWizard } from './WizardContext';

function StartWithShortfalls({ page }) {
  const { t, moves } = useWizard();
  const isDone = useProgress(({ doneOf }) => doneOf(page.items) === page.items.length);
  // It keeps its place once done, so that the cards below do not move under a finger.
  return (
    <Button
      label={t(isDone ? 'earlier.lookAgain' : 'earlier.startWith', { count: page.items.length })}
      icon="corner-up-left"
      variant="secondary"
      onPress={() => moves.toPage(page)}
    />
  );
}

function Cards({ page, earlier, earlierPage, aimedAt }) {
  const { t } = useWizard();
  const isEarlier = page.key === EARLIER.key;
  return (
    <>
      {page.key === 'basic' && earlierPage && <StartWithShortfalls page={earlierPage} />}
      <Column gap="xs">
        <AppText variant="title" level={2}>
          {page.section || isEarlier ? pageTitle(page, t) : t(`common:area.${page.step}`)}
        </AppText>
        <AppText variant="secondary">
          {t(`intro.${isEarlier ? page.key : page.step}`, { cap: BONUS_CAP })}
        </AppText>
      </Column>
      {page.items.map((item) => (
        <ItemCard
          key={item.code}
          {...{ item, page }}
          earlier={earlier.byCode.get(item.code)}
          isAimedAt={item.code === aimedAt}
        />
      ))}
    </>
  );
}

function Rows({ page, earlier, aimedAt }) {
  const wizard = useWizard();
  const { t, wide } = wizard;
  const intro = { earlier: 'earlier.intro', common: 'intro.common' }[page.key];
  return (
    <>
      {/* Without this, findings that could not be fetched would look like a clean record. */}
      {earlier.isUnavailable && page.key === 'basic' && (
        <Notice icon="cloud-off">{t('earlier.unavailable')}</Notice>
      )}
      {intro && <AppText variant="secondary">{t(intro, { cap: BONUS_CAP })}</AppText>}
      <View
        role="region"
        aria-label={pageTitle(page, t)}
        style={[styles.sheet, !wide && styles.toEdges]}
      >
        {page.items.map((item) => (
          <ItemRow
            key={item.code}
            {...{ item, page }}
            earlier={earlier.byCode.get(item.code)}
            isAimedAt={item.code === aimedAt}
            wasVerified={isRepeat(earlier.verified, item.code)}
            onRestIsFine={() => sayRestIsFine(wizard, page, earlier)}
          />
        ))}
      </View>
      {!wide && <RestIsFineButton page={page} earlier={earlier} />}
    </>
  );
}

export default function ItemsPage(props) {
  return useWizard().byOfficer ? <Rows {...props} /> : <Cards {...props} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, borderTopColor: colors.border },
  toEdges: { marginHorizontal: -spacing.lg },
});
