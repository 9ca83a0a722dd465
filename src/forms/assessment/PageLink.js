import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, layout, radius, spacing, tones } from '../../theme';
import { pageTitle } from './pages';
import { useProgress, useWizard } from './WizardContext';

/** A section with how much of it is answered. */
function PageLink({ page, current, outlined }) {
  const { t } = useTranslation('wizard');
  const { moves } = useWizard();
  const done = useProgress(({ doneOf }) => doneOf(page.items));
  const complete = done === page.items.length;
  return (
    <Touchable
      role="button"
      aria-current={current ? 'step' : undefined}
      onPress={() => moves.toPage(page)}
      style={[styles.link, outlined && styles.outlined, current && styles.current]}
    >
      <Icon
        name={complete ? 'check-circle' : 'circle'}
        size={16}
        tone={complete ? 'good' : 'neutral'}
      />
      <AppText variant="label" bold={current} style={styles.name}>
        {pageTitle(page, t)}
      </AppText>
      <AppText variant="secondary">{`${done}/${page.items.length}`}</AppText>
    </Touchable>
  );
}

export default memo(PageLink);

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.target,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  current: { borderColor: colors.blue, backgroundColor: tones.action.wash },
  name: { flexGrow: 1, flexShrink: 1 },
});
