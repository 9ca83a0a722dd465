import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Dialog from '../components/Dialog';
import PageWidth from '../components/PageWidth';
import { useNews } from '../hooks/toDo';
import { useUser } from '../stores/session';
import { colors, layout, spacing } from '../theme';
import DestinationLink from './DestinationLink';
import { destinationsFor } from './destinations';

/** A bar across the top of a wide screen, or tabs along the bottom of a phone. */
export default function MainNavigation({ currentName, onOpen, asTabs }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [menuOpen, setMenuOpen] = useState(false);
  const roomForAll = useWindowDimensions().width >= layout.maxWidth;
  const { tabs, more } = destinationsFor(useUser(), roomForAll);
  const news = useNews().data;

  const link = (asTab) =>
    function toLink({ name, icon, marks }) {
      const count = news ? marks.reduce((sum, kind) => sum + news[kind].count, 0) : 0;
      return (
        <DestinationLink
          key={name}
          {...{ icon, asTab }}
          label={t([`navigation.${name}`, `routes.${name}`])}
          mark={count > 0 && t(`toDo:marks.${name}`, { number: count })}
          current={name === currentName}
          onPress={() => {
            setMenuOpen(false);
            onOpen(name);
          }}
        />
      );
    };

  const edge = asTabs ? { paddingBottom: insets.bottom } : { paddingTop: insets.top };
  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      style={[styles.bar, asTabs ? styles.below : styles.above, edge]}
    >
      <PageWidth style={asTabs ? styles.tabs : styles.line}>
        {tabs.map(link(asTabs))}
        {!asTabs && <View style={styles.space} />}
        {roomForAll ? (
          more.map(link(false))
        ) : (
          <DestinationLink
            role="button"
            icon="menu"
            asTab={asTabs}
            label={t('navigation.more')}
            current={more.some(({ name }) => name === currentName)}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </PageWidth>
      <Dialog visible={menuOpen} title={t('navigation.more')} onClose={() => setMenuOpen(false)}>
        {more.map(link(false))}
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: colors.border, backgroundColor: colors.surface },
  above: { borderBottomWidth: 1 },
  below: { borderTopWidth: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.sm },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  space: { flex: 1 },
});
