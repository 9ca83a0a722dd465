import { ScrollView, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import { spacing } from '../../theme';
import PageLink from './PageLink';
import { REVIEW } from './pages';
import RunningScore from './RunningScore';

const WIDTH = 280;

export default function SidePanel({ pages, page }) {
  const sections = pages.filter((one) => one !== REVIEW);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.cards}>
      <Card>
        <RunningScore />
      </Card>
      <Card style={styles.outline}>
        {sections.map((section) => (
          <PageLink key={section.key} page={section} current={section === page} />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, width: WIDTH },
  cards: { gap: spacing.md, padding: spacing.lg, paddingLeft: spacing.xs },
  outline: { gap: 0, padding: spacing.sm },
});
