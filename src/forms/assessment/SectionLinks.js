import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import PageLink from './PageLink';
import { useWizard } from './WizardContext';

/** On phones, the sections of the open step in one sliding row. */
export default function SectionLinks({ page }) {
  const sections = useWizard().pages.filter(({ step }) => step === page.step);
  const row = useRef(null);
  if (sections.length < 2) return null;

  const slideIntoView = ({ nativeEvent }) =>
    row.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - spacing.xxl, 0), animated: false });

  return (
    <ScrollView
      key={page.key}
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.links}
    >
      {sections.map((section) => (
        <View key={section.key} onLayout={section === page ? slideIntoView : undefined}>
          <PageLink page={section} current={section === page} outlined />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  links: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
