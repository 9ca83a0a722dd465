import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import Row from './Row';

/** The head of a row's detail, with its main action. */
export function Detail({ title, action, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap={false} align="flex-start" gap="xs">
        <AppText variant="cardTitle" level={2} style={styles.title}>
          {title}
        </AppText>
        <Button variant="quiet" iconOnly icon="x" label={t('actions.close')} onPress={onClose} />
      </Row>
      {children}
      {action}
    </Card>
  );
}

/**
 * A list and, where `selection` (hooks/useSelection.js) has room, the chosen row's `detail` beside
 * it. `otherwise` fills that place while no row is chosen, so that the rows never move.
 */
export default function WithDetail({ selection: { hasRoom }, detail, otherwise, children }) {
  const { t } = useTranslation();
  const hint = <EmptyState icon="sidebar" title={t('detail.choose')} message={t('detail.again')} />;
  return (
    <Row wrap={false} gap="lg" align="stretch" style={styles.fill}>
      {children}
      {hasRoom && (
        <ScrollView
          role="region"
          aria-label={t('detail.title')}
          tabIndex={0}
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          {detail || otherwise || hint}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 0, width: layout.detailWidth },
  content: { gap: spacing.lg, paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
  title: { flex: 1, alignSelf: 'center' },
});
