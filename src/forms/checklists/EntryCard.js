import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { confirm } from '../../stores/confirm';
import { itemOf, moved, shownText } from './entries';
import EntryFields from './EntryFields';

const isOnlyStale = (problems) =>
  Object.values(problems).every((code) => code === 'staleTranslation');

/** `changeEntries` takes a function of the whole list. */
export default function EntryCard({
  entry,
  problems,
  isOpen,
  isFirst,
  isLast,
  onOpen,
  changeEntries,
}) {
  const { t, i18n } = useTranslation('checklists');
  const { key, code, area } = entry;
  const title = `${code} ${shownText(entry, 'title', i18n.language)}`.trim();
  const points = area !== 'basic' && t('common:points', { count: itemOf(entry).maxScore || 0 });
  const facts = [shownText(entry, 'section', i18n.language), points].filter(Boolean).join(' · ');
  const tone = problems && (isOnlyStale(problems) ? 'attention' : 'fail');

  const edit = (update) =>
    changeEntries((entries) =>
      entries.map((each) => (each.key === key ? { ...update(each), edited: true } : each)),
    );

  async function remove() {
    const agreed = await confirm({
      title: t('removeTitle', { title }),
      message: t('removeMessage'),
      confirmLabel: t('common:actions.remove'),
      danger: true,
    });
    if (agreed) changeEntries((entries) => entries.filter((each) => each.key !== key));
  }

  const action = (label, props) => (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${code}`}
      variant="quiet"
      compact
      {...props}
    />
  );
  const mover = (label, icon, step, disabled) =>
    action(label, {
      ...{ icon, disabled, iconOnly: true },
      onPress: () => changeEntries((entries) => moved(entries, key, step)),
    });

  return (
    <Card tone={tone ?? 'neutral'} role="listitem">
      <Row justify="space-between">
        <View style={styles.words}>
          <AppText variant="cardTitle" level={2}>
            {title}
          </AppText>
          {facts ? <AppText variant="secondary">{facts}</AppText> : null}
        </View>
        <Row gap="xs" style={styles.actions}>
          {mover(t('moveUp'), 'arrow-up', -1, isFirst)}
          {mover(t('moveDown'), 'arrow-down', 1, isLast)}
          {action(t('common:actions.remove'), { icon: 'trash-2', iconOnly: true, onPress: remove })}
          {action(t(isOpen ? 'common:actions.close' : 'common:actions.edit'), {
            variant: 'secondary',
            'aria-expanded': isOpen,
            onPress: () => onOpen(isOpen ? null : key),
          })}
        </Row>
      </Row>
      {/* Hidden while it is open, or they would push the field being typed in down the page. */}
      {!isOpen && (entry.isNew || entry.edited) && (
        <Row>
          <Chip label={t(entry.isNew ? 'isNew' : 'edited')} tone="info" icon="edit-2" />
          {tone && <Chip label={t(`flags.${tone}`)} tone={tone} />}
        </Row>
      )}
      {isOpen && <EntryFields entry={entry} problems={problems} onEdit={edit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  actions: { flexShrink: 1, marginLeft: 'auto' },
});
