import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import Row from '../../components/Row';
import { useHelpOffer } from '../../hooks/checklists';
import ServerFacts from './ServerFacts';
import ServerNotices from './ServerNotices';

const TASKS = [
  { route: 'AdminImport', icon: 'upload' },
  { route: 'AdminPremises', params: { id: 'new' }, icon: 'plus-square', title: 'premises.new' },
  { route: 'AdminLetters', icon: 'mail' },
  { route: 'AdminOfficer', icon: 'user-plus' },
  { route: 'AdminNeighbourhoods', icon: 'map' },
  { route: 'AdminAccounts', icon: 'users' },
  { route: 'AdminChecklist', icon: 'check-square' },
  { route: 'AdminGovernment', icon: 'flag' },
  { route: 'AdminLog', icon: 'list' },
];

export default function AdminScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const hasOffer = useHelpOffer().length > 0;
  return (
    <Page title={t('common:routes.Admin')} narrow>
      <ServerNotices />
      {TASKS.map(({ route, params, icon, title = `common:routes.${route}` }) => (
        <Card key={route} onPress={() => navigation.navigate(route, params)}>
          <Row wrap={false} gap="lg">
            <Icon name={icon} size={24} tone="action" />
            <View style={styles.words}>
              <AppText variant="cardTitle">{t(title)}</AppText>
              <AppText variant="secondary">{t(`tasks.${route}`)}</AppText>
              {route === 'AdminChecklist' && hasOffer && (
                <Row>
                  <Chip label={t('checklists:helpOffer.title')} tone="attention" />
                </Row>
              )}
            </View>
            <Icon name="chevron-right" tone="neutral" />
          </Row>
        </Card>
      ))}
      <ServerFacts />
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
