import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PHOTOS_PER_TICK } from '../../../rules/limits.js';
import { isTickable } from '../../../rules/toDo/list.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Checkbox, { BOX_SIDE } from '../../components/Checkbox';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import PhotoStrip from '../../forms/components/photos/PhotoStrip';
import PhotoField from '../../forms/photos/PhotoField';
import { useTick } from '../../hooks/toDo';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme';
import { describeEntry } from '../../utils/i18n/toDo';
import EntryChips from './EntryChips';

/** One entry. An open correction's tick calls `onFix`, which is absent while another is being fixed. */
export default function EntryRow({ entry, onFix }) {
  const { t, i18n } = useTranslation('toDo');
  const format = useFormat();
  const { premisesId } = useUser();
  const { ticked, photoIds, change } = useTick(entry);
  const { title, note, advice } = describeEntry(entry, { t, format, language: i18n.language });
  const isOwn = isTickable(entry);
  const isToFix = !isOwn && !entry.done;

  return (
    <Column gap="xs" role="group" aria-label={title}>
      {isOwn || isToFix ? (
        <Checkbox
          bold
          label={title}
          value={ticked}
          disabled={isToFix && !onFix}
          onChange={(value) => (isOwn ? change({ ticked: value }) : onFix())}
        />
      ) : (
        <Row wrap={false} gap="md" style={styles.settled}>
          <Icon name="check" tone="good" size={BOX_SIDE} />
          <AppText bold>{title}</AppText>
        </Row>
      )}
      <Column gap="sm" style={styles.details}>
        {Boolean(note) && <AppText variant="secondary">{note}</AppText>}
        {Boolean(advice) && (isOwn || isToFix) && <AppText>{advice}</AppText>}
        {isToFix && <PhotoStrip photoIds={entry.correction.answer.photoIds} label={title} />}
        <EntryChips entry={entry} />
        {isToFix && (
          <Row>
            <Button
              compact
              variant="secondary"
              icon="tool"
              label={t('corrections:move.fixed.action')}
              disabled={!onFix}
              onPress={onFix}
            />
          </Row>
        )}
        {entry.thing && ticked && (
          <>
            {entry.done && <AppText variant="secondary">{t('officerSees')}</AppText>}
            <PhotoField
              compact
              unattached
              {...{ premisesId, photoIds }}
              label={title}
              subject={entry.key}
              limit={PHOTOS_PER_TICK}
              onChange={(ids) => change({ ticked: true, photoIds: ids })}
            />
          </>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  settled: { paddingVertical: spacing.sm },
  details: { paddingLeft: BOX_SIDE + spacing.md, paddingBottom: spacing.xs },
});
