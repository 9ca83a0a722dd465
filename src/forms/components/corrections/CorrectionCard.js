import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  correctionMoves,
  fixOf,
  isClosed,
  reopeningOf,
} from '../../../../rules/corrections/moves.js';
import { itemInLanguage } from '../../../../rules/checklists/itemTexts.js';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';
import { useUser } from '../../../stores/session';
import { colors, radius, spacing } from '../../../theme';
import { findingText } from '../../../utils/i18n/reports/items';
import CorrectionChips, { correctionTone } from './CorrectionChips';
import CorrectionHistory from './CorrectionHistory';
import PhotoStrip from '../photos/PhotoStrip';

const MOVE_ICONS = { fixed: 'tool', verified: 'check', open: 'rotate-ccw' };
// The move that a correction waits for. An officer's other moves are there, but quieter.
const NEXT_STATUS = { open: 'fixed', fixed: 'verified' };

function Side({ title, about, note, photoIds, itemTitle }) {
  return (
    <Column gap="xs" style={styles.side}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary">{wholeDates(about)}</AppText>
      {Boolean(note) && <AppText selectable>{note}</AppText>}
      <PhotoStrip photoIds={photoIds} label={`${title}, ${itemTitle}`} />
    </Column>
  );
}

function BeforeAndAfter({ correction, item }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const { answer, reportType, foundAt } = correction;
  const judged = answer.verdict
    ? t(`common:basicVerdict.${answer.verdict}`)
    : t('score', { score: answer.score, max: item.maxScore });
  const source = t(`common:assessmentType.${reportType}`);
  const fix = fixOf(correction);
  const reopening = reopeningOf(correction);
  const later = (title, { actorName, at, note, photoIds }) => (
    <Side
      {...{ title, note, photoIds }}
      about={`${actorName} · ${format.date(at)}`}
      itemTitle={item.title}
    />
  );

  return (
    <Row align="stretch">
      <Side
        title={t(fix ? 'before' : 'finding')}
        about={`${judged}\n${source} · ${format.date(foundAt)}`}
        note={findingText(item, answer, t)}
        photoIds={answer.photoIds}
        itemTitle={item.title}
      />
      {fix && later(t('after'), fix)}
      {reopening && later(t('reopenedBecause'), reopening)}
    </Row>
  );
}

/** A correction with its evidence. With `onMove(status)`, it offers the user's moves. */
export default function CorrectionCard({ correction, onMove, form }) {
  const { t, i18n } = useTranslation('corrections');
  const format = useFormat();
  const navigation = useNavigation();
  const [showHistory, setShowHistory] = useState(false);
  const { status, history, historyCount = history.length, reportId } = correction;
  const item = itemInLanguage(correction.item, i18n.language);
  const { role, isConsultant } = useUser();
  const moves = isConsultant ? [] : correctionMoves(role, status);

  return (
    <Card tone={correctionTone(correction, format.today())} role="group" aria-label={item.title}>
      <AppText variant="cardTitle" level={3}>
        {item.title}
      </AppText>
      <CorrectionChips correction={correction} />
      <BeforeAndAfter correction={correction} item={item} />
      {!isClosed(status) && <Fact label={t('whatToDo')} value={item.improvementText} />}
      {form}
      {onMove && moves.length > 0 && (
        <ButtonRow>
          {moves.map((move) => (
            <Button
              key={move}
              label={t(`move.${move}.action`)}
              icon={MOVE_ICONS[move]}
              variant={move === NEXT_STATUS[status] ? 'primary' : 'secondary'}
              onPress={() => onMove(move)}
            />
          ))}
        </ButtonRow>
      )}
      <Row justify="space-between">
        <Button
          compact
          variant="quiet"
          icon={showHistory ? 'chevron-up' : 'chevron-down'}
          label={t('showHistory', { number: historyCount })}
          aria-expanded={showHistory}
          onPress={() => setShowHistory(!showHistory)}
        />
        <Button
          compact
          variant="quiet"
          label={t('openReport')}
          onPress={() => navigation.navigate('Report', { id: reportId })}
        />
      </Row>
      {showHistory && <CorrectionHistory correction={correction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.desk,
  },
});
