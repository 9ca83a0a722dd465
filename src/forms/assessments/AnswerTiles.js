import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { answerIn, useDraft } from '../../hooks/outbox';
import { colors, radius, spacing, tones } from '../../theme';
import arrowKeys from '../../platform/arrowKeys';
import { chosenValue } from './choices';
import { KeyCap } from './KeyGuide';
import { useWizard } from './WizardContext';

const TILE_HEIGHT = 68;
const NARROWEST_TILE = 72;

function Face({ choice, number, chosen }) {
  const { text, icon } = tones[choice.tone];
  return (
    <>
      {number && <KeyCap name={number} aria-hidden style={styles.key} />}
      <Icon name={icon} size={20} color={chosen ? colors.text : text} />
      <AppText variant="label" align="center" style={styles.words}>
        {choice.label}
      </AppText>
      {choice.description && (
        <AppText variant="caption" align="center" style={chosen && styles.onFill}>
          {choice.description}
        </AppText>
      )}
    </>
  );
}

/** An item's one-tap answers, as equal tiles that keep their places from card to card. */
export default function AnswerTiles({ item, choices, onChange }) {
  const { id, fontScale, showsKeys } = useWizard();
  const value = useDraft(id, (draft) => chosenValue(answerIn(draft, item.code)));
  // Tiles wrap onto more rows before large text would break inside a word.
  const minWidth = Platform.OS === 'web' ? 'min-content' : NARROWEST_TILE * fontScale;
  const choose = (wanted) => onChange(choices.find((choice) => choice.value === wanted).patch);
  return (
    <View role="radiogroup" aria-label={item.criterion} style={styles.tiles}>
      {choices.map((choice, index) => {
        const { fill, text } = tones[choice.tone];
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => choose(choice.value)}
            {...arrowKeys(choices, index, value, choose)}
            style={[
              styles.tile,
              { minWidth },
              chosen && { backgroundColor: fill, borderColor: text },
            ]}
          >
            <Face choice={choice} number={showsKeys && index + 1} chosen={chosen} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  tile: {
    position: 'relative',
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    minHeight: TILE_HEIGHT,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  key: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  words: { letterSpacing: -0.4, ...Platform.select({ web: { overflowWrap: 'normal' } }) },
  onFill: { color: colors.text },
});
