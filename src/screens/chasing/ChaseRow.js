import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import wholeDates from '../../components/wholeDates';
import reminderText from '../../exporters/chasing/reminderText';
import { useMarkContacted } from '../../hooks/chasing';
import { useSender } from '../../hooks/letters';
import useFormat from '../../hooks/useFormat';
import { reportError } from '../../platform/crashReports';
import { showToast } from '../../stores/toast';
import { layout } from '../../theme';
import { errorText } from '../../utils/i18n/errorText';

// Which of `useFormat`'s texts words a list's `since`.
const SINCE = { unconfirmed: 'dateTime', unread: 'date', overdue: 'day' };

function Contacted({ list, row }) {
  const { t } = useTranslation('chasing');
  const format = useFormat();
  const today = format.today();
  const mark = useMarkContacted(row.id, list);
  const here = row.contacts.find((contact) => contact.list === list);
  const elsewhere = row.contacts.find((contact) => contact !== here && contact.day === today);
  const lines = [
    here &&
      t(here.day === today ? 'contact.by' : 'contact.last', {
        name: here.officerName,
        day: format.day(here.day),
      }),
    elsewhere &&
      t('contact.elsewhere', { name: elsewhere.officerName, list: t(`lists.${elsewhere.list}`) }),
  ];
  const onError = (error) => showToast(errorText(error), 'fail');
  return (
    <Checkbox
      label={t('contact.today')}
      description={lines.filter(Boolean).join('\n')}
      value={mark.isPending ? mark.variables : here?.day === today}
      onChange={(contacted) => mark.isPending || mark.mutate(contacted, { onError })}
    />
  );
}

/** `language` is that of the message. */
export default function ChaseRow({ list, row, language }) {
  const { t } = useTranslation('chasing');
  const format = useFormat();
  const navigation = useNavigation();
  const sender = useSender(language);
  const { id, name, phone, since, usesApp } = row;

  async function copy() {
    const text = reminderText(list, row, { ...sender, language });
    const copied = await setStringAsync(text).catch(reportError);
    showToast(t(copied ? 'copied' : 'notCopied', { name }), copied ? undefined : 'fail');
  }

  return (
    <Card role="group" aria-label={name}>
      <Row wrap={false} justify="space-between">
        <Touchable
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('PremisesDetail', { id })}
        >
          <AppText variant="cardTitle" tone="action">
            {name}
          </AppText>
          {since && (
            <AppText>
              {wholeDates(t(`since.${list}`, { when: format[SINCE[list]](since) }))}
            </AppText>
          )}
          <AppText variant="secondary">{phone || t('noPhone')}</AppText>
        </Touchable>
        <CallButton phone={phone} name={name} />
      </Row>
      {!usesApp && (
        <Row>
          <Chip tone="attention" label={t('noApp')} />
        </Row>
      )}
      <Row justify="space-between">
        {/* The key keeps a mark that is being sent from following a recycled row. */}
        <Contacted key={id} list={list} row={row} />
        <Button compact variant="secondary" icon="copy" label={t('copy')} onPress={copy} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: layout.target },
});
