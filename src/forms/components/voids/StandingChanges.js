import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Notice from '../../../components/Notice';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';

function describe(standing, t, format) {
  const result = (of) =>
    standing[`${of}ReportId`]
      ? t('changes.result', {
          total: standing[`${of}Total`],
          verdict: t(`common:verdict.${standing[`${of}Verdict`]}`),
          date: format.date(standing[`${of}SubmittedAt`]),
        })
      : t('changes.none');
  const { lastFollowUpAt, openCorrections, correctionsToVerify, decisionAwaited } = standing;
  return {
    last: result('last'),
    officer: result('officer'),
    lastFollowUp: lastFollowUpAt ? format.date(lastFollowUpAt) : t('changes.none'),
    openCorrections,
    correctionsToVerify,
    decision: t(decisionAwaited ? 'changes.needed' : 'changes.notNeeded'),
    consulting: t(`common:consultingStatus.${standing.consultingStatus}`),
  };
}

/** What differs between two standings of a premises. */
export default function StandingChanges({ before, after, decidedSince }) {
  const { t } = useTranslation('voids');
  const format = useFormat();
  const [from, to] = [before, after].map((standing) => describe(standing, t, format));
  const changed = Object.keys(from).filter((name) => from[name] !== to[name]);
  return (
    <Column>
      <AppText bold>{t(changed.length > 0 ? 'changes.title' : 'changes.nothing')}</AppText>
      {changed.map((name) => (
        <Fact key={name} label={t(`changes.${name}`)}>
          <AppText>{wholeDates(t('changes.fromTo', { from: from[name], to: to[name] }))}</AppText>
        </Fact>
      ))}
      {decidedSince && <Notice tone="attention">{t('changes.decisionStays')}</Notice>}
    </Column>
  );
}
