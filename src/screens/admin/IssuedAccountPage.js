import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import { usePasswordGuard } from '../../hooks/letters';
import IssuedAccount from './IssuedAccount';

export default function IssuedAccountPage({ issued, onAnother, onDone }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const allowLeave = usePasswordGuard(true, 'password');

  function finish() {
    allowLeave();
    if (onDone) onDone();
    else navigation.popTo('Admin');
  }

  return (
    <Page
      title={t('issued.title')}
      narrow
      footer={
        <ActionBar>
          {onAnother && (
            <Button label={t('issued.another')} variant="secondary" onPress={onAnother} />
          )}
          <Button label={t('common:actions.done')} onPress={finish} />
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
