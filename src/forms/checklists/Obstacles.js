import { useTranslation } from 'react-i18next';
import { GENERAL_TOTAL } from '../../../rules/checklists/templates.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { problemText } from '../../utils/i18n/problems';

/** Names each cause that stops publishing, and leads to its item. */
export default function Obstacles({ entries, verdict, onShow, onClose }) {
  const { t } = useTranslation('admin');
  const { problems, sumIsWrong, generalSum } = verdict;

  const causesOf = ({ key }) =>
    Object.entries(problems.get(key)).map(([field, code]) => (
      <AppText key={field}>
        {`${t(`checklist.fields.${field}`)}: ${problemText(code, { ns: 'admin' })}`}
      </AppText>
    ));

  return (
    <Dialog visible title={t('checklist.refused')} onClose={onClose}>
      {sumIsWrong && (
        <AppText bold tone="fail">
          {t('checklist.wrongSum', { sum: generalSum, total: GENERAL_TOTAL })}
        </AppText>
      )}
      {entries
        .filter(({ key }) => problems.has(key))
        .map((entry) => (
          <Notice
            key={entry.key}
            tone="attention"
            title={entry.code}
            actions={
              <Button
                label={t('checklist.goTo', { code: entry.code })}
                variant="secondary"
                compact
                onPress={() => onShow(entry)}
              />
            }
          >
            {causesOf(entry)}
          </Notice>
        ))}
    </Dialog>
  );
}
