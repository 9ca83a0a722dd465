import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useProgrammes } from '../../hooks/consulting';
import { useEnrolmentsAt } from '../../hooks/enrolments';
import ProgrammeCard from './ProgrammeCard';

/** The programmes that a premises has joined or applied for, as steps. It has its own heading. */
export default function ProgrammeProgress({ premisesId }) {
  const { t } = useTranslation('consulting');
  const navigation = useNavigation();
  const { data: enrolments } = useEnrolmentsAt(premisesId);
  const isJoined = ({ programme, visits }) =>
    visits.length > 0 || enrolments?.some((enrolment) => enrolment.programme === programme);
  const about = (
    <Button
      variant="quiet"
      compact
      label={t('progress.about')}
      onPress={() => navigation.navigate('Programmes', { premisesId })}
    />
  );
  return (
    <Section title={t('progress.title')} action={about}>
      <QueryState
        quiet
        query={useProgrammes(premisesId)}
        isEmpty={(programmes) => !programmes.some(isJoined)}
        empty={<AppText variant="secondary">{t('progress.none')}</AppText>}
      >
        {(programmes) =>
          programmes
            .filter(isJoined)
            .map((entry) => (
              <ProgrammeCard
                key={entry.programme}
                programme={entry.programme}
                progress={entry}
                {...{ premisesId, enrolments }}
                level={3}
              />
            ))
        }
      </QueryState>
    </Section>
  );
}
