import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import IssuedAccount from '../../forms/components/admin/IssuedAccount';

export default function IssuedAccountPage({ issued, onAnother, onDone }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  return (
    <Page
      title={t('issued.title')}
      narrow
      footer={
        <ActionBar>
          {onAnother && (
            <Button label={t('issued.another')} variant="secondary" onPress={onAnother} />
          )}
          <Button
            label={t('common:actions.done')}
            onPress={onDone ?? (() => navigation.popTo('Admin'))}
          />
        </ActionBar>
      }
    >
      <Card tone="good">
        <AppText variant="cardTitle" level={2}>
          {issued.user.displayName}
        </AppText>
        <IssuedAccount issued={issued} />
      </Card>
    </Page>
  );
}
