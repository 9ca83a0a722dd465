import { useTranslation } from 'react-i18next';
import { GENERAL_TOTAL } from '../../../rules/checklists/templates.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { problemText } from '../../utils/i18n/problems';

/** Names each cause that stops publishing, and leads to its item. */
export default function Obstacles({ entries, verdict, onShow, onClose }) {
  const { t } = useTranslation('checklists');
  const { problems, sumIsWrong, generalSum } = verdict;

  const causesOf = ({ key }) =>
    Object.entries(problems.get(key)).map(([field, code]) => (
      <AppText key={field}>
        {`${t(`fields.${field}`)}: ${problemText(code, { ns: 'checklists' })}`}
      </AppText>
    ));

  return (
    <Dialog visible title={t('refused')} onClose={onClose}>
      {sumIsWrong && (
        <AppText bold tone="fail">
          {t('wrongSum', { sum: generalSum, total: GENERAL_TOTAL })}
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
                label={t('goTo', { code: entry.code })}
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
