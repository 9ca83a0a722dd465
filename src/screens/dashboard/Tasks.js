import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RuledCard from '../../components/RuledCard';
import Touchable from '../../components/Touchable';
import { layout, spacing } from '../../theme';
import TASK_KINDS from './taskKinds';

function Named({ group: { kind, count, items }, forOfficer }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { one, all } = TASK_KINDS[kind];
  const more = count - items.length;
  return (
    <View style={styles.named}>
      {items.map((task) => (
        <Touchable
          key={task.id}
          role="link"
          onPress={() => navigation.navigate(...one(task))}
          style={styles.line}
        >
          <AppText tone="action" style={styles.words}>
            {task.name}
          </AppText>
          <Icon name="chevron-right" tone="action" />
        </Touchable>
      ))}
      {more > 0 && all && (
        <Button
          compact
          variant="quiet"
          label={t('seeAll', { number: count })}
          onPress={() => navigation.navigate(...all(forOfficer))}
        />
      )}
      {more > 0 && !all && <AppText variant="secondary">{t('today.moreAfter', { more })}</AppText>}
    </View>
  );
}

/** One line for a kind. A lone task opens at once, and several unfold. */
function Group({ group, forOfficer }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { kind, count, items } = group;
  const { icon, tone = 'action', one } = TASK_KINDS[kind];
  const isLone = count === 1;
  const fold = isOpen ? 'chevron-up' : 'chevron-down';
  return (
    <>
      <Touchable
        role={isLone ? 'link' : 'button'}
        aria-expanded={isLone ? undefined : isOpen}
        onPress={() => (isLone ? navigation.navigate(...one(items[0])) : setOpen(!isOpen))}
        style={styles.line}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <AppText bold>{t(`tasks.${kind}`)}</AppText>
          <AppText variant="secondary">
            {isLone
              ? items[0].name
              : t('today.andOthers', { name: items[0].name, count: count - 1 })}
          </AppText>
        </View>
        <AppText variant="cardTitle" tone={tone}>
          {count}
        </AppText>
        <Icon name={isLone ? 'chevron-right' : fold} tone="action" />
      </Touchable>
      {isOpen && !isLone && <Named {...{ group, forOfficer }} />}
    </>
  );
}

export default function Tasks({ groups, forOfficer }) {
  const { t } = useTranslation('dashboard');
  // A newer server may know kinds that this app does not.
  const known = groups.filter(({ kind }) => TASK_KINDS[kind]);
  return (
    <RuledCard>
      {known.length === 0 && (
        <Row wrap={false}>
          <Icon name="check-circle" tone="good" />
          <AppText style={styles.words}>{t('today.noTasks')}</AppText>
        </Row>
      )}
      {known.map((group) => (
        <Group key={group.kind} {...{ group, forOfficer }} />
      ))}
    </RuledCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: layout.target },
  words: { flex: 1 },
  named: { paddingLeft: spacing.xxl },
});
