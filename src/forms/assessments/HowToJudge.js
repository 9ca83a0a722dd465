import { StyleSheet, View } from 'react-native';
import { MARK_FIELDS } from '../../../rules/checklists/itemTexts.js';
import AppText from '../../components/AppText';
import { radius, spacing, tones } from '../../theme';
import { useWizard } from './WizardContext';

const FIELDS = ['whereToLook', ...MARK_FIELDS];

export const hasHelp = (item) => FIELDS.some((field) => item[field]);

function Labelled({ label, text }) {
  return (
    <AppText variant="secondary">
      <AppText variant="secondary" bold>
        {label}
      </AppText>
      {` ${text}`}
    </AppText>
  );
}

/** Where to look and, for a General item, what each of its marks looks like. */
export default function HowToJudge({ item }) {
  const { t } = useWizard();
  return (
    <View style={styles.help}>
      {FIELDS.filter((field) => item[field]).map((field) => (
        <Labelled key={field} label={t(`help.${field}`)} text={item[field]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  help: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: tones.info.wash,
  },
});
