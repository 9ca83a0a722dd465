import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import { usePremises } from '../../hooks/premises';
import { useProgrammes } from '../../hooks/consulting';
import { useEnrolmentsAt } from '../../hooks/enrolments';
import { useUser } from '../../stores/session';
import useWideScreen from '../../hooks/useWideScreen';
import ProgrammeCard from './ProgrammeCard';
import ShareProgress from './ShareProgress';

function PremisesName({ id }) {
  const query = usePremises(id);
  return hasData(query) && <AppText variant="title">{query.data.name}</AppText>;
}

export default function ProgrammesScreen({ route }) {
  const { t } = useTranslation('consulting');
  const user = useUser();
  const wide = useWideScreen();
  const isOperator = user.role === 'operator';
  const premisesId = isOperator ? user.premisesId : route.params?.premisesId;
  const query = useProgrammes(premisesId);
  const enrolled = useEnrolmentsAt(premisesId);
  const enrolments = hasData(enrolled) ? enrolled.data : undefined;
  const progress = hasData(query) ? query.data : [];

  const footer = isOperator && (
    <ActionBar>
      <ShareProgress />
    </ActionBar>
  );
  return (
    <Page title={t('common:routes.Programmes')} footer={footer}>
      {!isOperator && premisesId && <PremisesName id={premisesId} />}
      <AppText>{t('programmes.intro')}</AppText>
      {premisesId && (
        <QueryState query={hasData(query) ? enrolled : query}>{() => null}</QueryState>
      )}
      <Row gap="lg" align="stretch">
        {PROGRAMMES.map((programme) => (
          <ProgrammeCard
            key={programme}
            {...{ premisesId, programme, enrolments }}
            progress={progress.find((entry) => entry.programme === programme)}
            level={2}
            style={wide ? styles.half : styles.whole}
          >
            <AppText variant="secondary">{t(`programmes.${programme}`)}</AppText>
          </ProgrammeCard>
        ))}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
