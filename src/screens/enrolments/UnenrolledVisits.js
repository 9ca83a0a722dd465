import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';

/** Premises whose consulting is about to begin, though no one has enrolled them. */
export default function UnenrolledVisits({ visits = [] }) {
  const { t } = useTranslation('enrolments');
  const navigation = useNavigation();
  const format = useFormat();
  if (visits.length === 0) return null;
  return (
    <Notice title={t('list.unenrolled')} icon="calendar">
      {visits.map(({ premisesId, premisesName, programme, startsAt }) => (
        <Row key={premisesId + programme} wrap={false}>
          <AppText style={styles.words}>
            {[premisesName, t(`common:programme.${programme}`), format.date(startsAt)].join(' · ')}
          </AppText>
          <Button
            compact
            variant="quiet"
            label={t('enrol.save')}
            accessibilityLabel={`${t('enrol.save')}: ${premisesName}`}
            onPress={() => navigation.navigate('Enrol', { premisesId, programme })}
          />
        </Row>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
