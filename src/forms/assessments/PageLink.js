import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { colors, layout, radius, spacing, tones } from '../../theme';
import { pageTitle } from './pages';
import { useProgress, useWizard } from './WizardContext';

/** A section with how much of it is answered. */
export default function PageLink({ page, current, asTile }) {
  const { t, moves } = useWizard();
  const done = useProgress(({ doneOf }) => doneOf(page.items));
  const complete = done === page.items.length;
  return (
    <Touchable
      role="button"
      aria-current={current ? 'step' : undefined}
      onPress={() => moves.toPage(page)}
      style={[styles.link, asTile ? styles.tile : styles.line, current && styles.current]}
    >
      <AppText variant={asTile ? 'secondary' : 'label'} bold style={styles.name}>
        {pageTitle(page, t)}
      </AppText>
      <Row gap="xs" wrap={false}>
        {complete && <Icon name="check-circle" size={14} tone="good" />}
        <AppText variant="secondary" tone={complete ? 'good' : undefined}>
          {`${done}/${page.items.length}`}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: layout.target, justifyContent: 'space-between', borderRadius: radius.chip },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  tile: {
    flexGrow: 1,
    minWidth: layout.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.blue, backgroundColor: tones.action.wash },
  name: { color: colors.text },
});
