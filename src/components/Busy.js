import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Row from './Row';

export default function Busy({ label, style }) {
  const { t } = useTranslation();
  return (
    <Row wrap={false} justify="center" style={[styles.busy, style]}>
      <ActivityIndicator aria-label={label ?? t('loading')} color={colors.blue} />
      <AppText aria-hidden variant="secondary">
        {label ?? t('loading')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ busy: { padding: spacing.lg } });
