import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, layout, radius, spacing, tones } from '../../theme';
import arrowKeys from '../../platform/arrowKeys';
import inFlow from '../../platform/inFlow';
import { byTone } from './toneStyles';
import { KeyCap } from './KeyGuide';
import { useWizard } from './WizardContext';

const TILE_HEIGHT = 68;
const NARROWEST_TILE = 72;
const SMALL_TILE_WIDTH = 46;
// Tiles wrap onto more rows before large text would break inside a word.
const WORD_WIDTH = Platform.OS === 'web' ? 'min-content' : undefined;

// Voice control needs the word that is shown to be part of the name.
const nameOf = ({ label, short }) =>
  (label.includes(short) ? label : `${label} (${short})`).replace('\n', ' ');

function Tile({ choices, index, value, isSmall, onChoose }) {
  const { fontScale, showsKeys } = useWizard();
  const choice = choices[index];
  const hasKeyCap = showsKeys && !isSmall;
  const isChosen = choice.value === value;
  const chooseValue = (wanted) => onChoose(choices.find((other) => other.value === wanted));
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={isSmall ? nameOf(choice) : undefined}
      onPress={() => onChoose(choice)}
      {...arrowKeys(choices, index, value, chooseValue)}
      style={[
        styles.tile,
        isSmall ? styles.small : styles.roomy,
        !isSmall && !WORD_WIDTH && { minWidth: NARROWEST_TILE * fontScale },
        (hasKeyCap || isChosen) && styles.marked,
        isChosen && chosenStyles[choice.tone],
      ]}
    >
      {hasKeyCap && <KeyCap name={index + 1} aria-hidden style={styles.key} />}
      {isChosen && (
        <Icon name={tones[choice.tone].icon} size={16} style={!isSmall && styles.mark} />
      )}
      <AppText
        variant={isSmall ? 'secondary' : 'label'}
        bold
        style={[styles.words, !isChosen && inks[choice.tone]]}
      >
        {isSmall ? choice.short : choice.label}
      </AppText>
    </Touchable>
  );
}

/** An item's one-tap answers, as equal tiles that keep their places from item to item. */
export default function AnswerTiles({ label, choices, value, isSmall, onChoose }) {
  return (
    <View role="radiogroup" aria-label={label} style={isSmall ? styles.smallTiles : styles.tiles}>
      {choices.map((choice, index) => (
        <Tile
          key={choice.label}
          {...{ choices, index, isSmall, onChoose }}
          // The others need not be drawn again. The first is the Tab stop until one is chosen.
          value={index === 0 || choice.value === value ? value : undefined}
        />
      ))}
    </View>
  );
}

const chosenStyles = byTone(({ fill, text }) => ({ backgroundColor: fill, borderColor: text }));
const inks = byTone(({ text }) => ({ color: text }));

const styles = StyleSheet.create({
  tiles: { ...inFlow, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  smallTiles: { ...inFlow, flexDirection: 'row', flexWrap: 'wrap', gap: 2, maxWidth: '100%' },
  tile: {
    ...inFlow,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  roomy: {
    flexGrow: 1,
    flexBasis: 0,
    gap: 2,
    minWidth: WORD_WIDTH,
    minHeight: TILE_HEIGHT,
    paddingVertical: spacing.sm,
  },
  small: { minWidth: SMALL_TILE_WIDTH, minHeight: layout.target, paddingHorizontal: spacing.xs },
  marked: { position: 'relative' },
  mark: { position: 'absolute', top: 2, right: 2 },
  key: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  words: {
    color: colors.text,
    textAlign: 'center',
    letterSpacing: -0.4,
    ...Platform.select({ web: { overflowWrap: 'normal' } }),
  },
});
