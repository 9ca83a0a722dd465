import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { registrationNumberSchema } from '../../../rules/premises/schemas.js';
import { formatBizRegNo } from '../../../rules/text.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import FormPage from '../../forms/FormPage';
import WhenLoaded from '../../forms/WhenLoaded';
import { usePremises } from '../../hooks/premises';
import { useEnterRegistrationNumber } from '../../hooks/registrationNumber';
import { useUser } from '../../stores/session';

function NumberForm({ title, premises, onSaved }) {
  const { t } = useTranslation('premises');
  const isOwner = useUser().role === 'operator';
  // An owner is told that a taken number has gone to the office.
  const ns = isOwner ? 'premises' : 'admin';
  const enter = useEnterRegistrationNumber(premises.id);
  const form = useForm({
    resolver: zodResolver(registrationNumberSchema),
    defaultValues: { bizRegNo: formatBizRegNo(premises.bizRegNo ?? premises.claimedBizRegNo) },
  });
  return (
    <FormPage
      {...{ title, form, onSaved }}
      ns={ns}
      saveLabel={t('common:actions.save')}
      save={enter.mutateAsync}
    >
      <Card>
        <Column gap="lg">
          <AppText variant="cardTitle" level={2}>
            {premises.name}
          </AppText>
          <FormField
            control={form.control}
            name="bizRegNo"
            ns={ns}
            label={t('admin:premises.bizRegNo')}
            hint={t('admin:premises.bizRegNoHint')}
            inputMode="numeric"
          />
          {isOwner && <AppText variant="secondary">{t('number.once')}</AppText>}
        </Column>
      </Card>
    </FormPage>
  );
}

export default function RegistrationNumberScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = t('routes.RegistrationNumber');
  const leave = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('PremisesDetail', params);
  return (
    <WhenLoaded title={title} query={usePremises(params.id)}>
      {(premises) => <NumberForm title={title} premises={premises} onSaved={leave} />}
    </WhenLoaded>
  );
}
