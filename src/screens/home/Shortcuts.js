import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, layout, spacing } from '../../theme';

const ICONS = {
  Reports: 'file-text',
  Schedule: 'calendar',
  Programmes: 'gift',
  Designation: 'award',
};

export default function Shortcuts({ premisesId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {Object.entries(ICONS).map(([route, icon], index) => (
        <Touchable
          key={route}
          onPress={() =>
            navigation.navigate(route, route === 'Designation' ? { id: premisesId } : undefined)
          }
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Icon name={icon} tone="action" />
          <AppText bold style={styles.name}>
            {t(`routes.${route}`)}
          </AppText>
          <Icon name="chevron-right" tone="neutral" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.target + spacing.md,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1 },
});
