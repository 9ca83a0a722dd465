import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useProgrammes } from '../../hooks/consulting';
import ProgrammeCard from './ProgrammeCard';

const begun = (programmes) => programmes.filter(({ status }) => status !== 'notStarted');

/** The programmes that have begun at a premises, as steps. It has its own heading. */
export default function ProgrammeProgress({ premisesId }) {
  const { t } = useTranslation('consulting');
  const navigation = useNavigation();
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
        isEmpty={(programmes) => begun(programmes).length === 0}
        empty={<AppText variant="secondary">{t('progress.none')}</AppText>}
      >
        {(programmes) =>
          begun(programmes).map((entry) => (
            <ProgrammeCard
              key={entry.programme}
              programme={entry.programme}
              progress={entry}
              level={3}
            />
          ))
        }
      </QueryState>
    </Section>
  );
}
