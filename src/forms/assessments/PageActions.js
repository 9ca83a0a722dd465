import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { pageTitle, REVIEW } from './pages';
import { onwardPage } from './progress';
import useSubmit from './useSubmit';
import { useProgress, useWizard } from './WizardContext';

function SubmitButton() {
  const { t } = useTranslation('assessments');
  const { ready, submit } = useSubmit();
  return (
    <Button
      label={t('submit.action')}
      icon="send"
      disabled={!ready}
      onPress={submit}
      style={styles.main}
    />
  );
}

/** One main button that always leads on: to what is unanswered, the next page, then Submit. */
export default function PageActions({ pages, page, cramped, children }) {
  const { t, moves } = useWizard();
  const index = pages.indexOf(page);
  const next = pages[index + 1];
  const onward = pages[useProgress((progress) => pages.indexOf(onwardPage(pages, page, progress)))];
  const labelTo = (to) =>
    t('move.next', { page: to.step === page.step ? pageTitle(to, t) : t(`steps.${to.step}`) });
  const label = onward === page ? t('move.unanswered') : labelTo(onward);

  return (
    <Row wrap={false} align="stretch">
      {children}
      {index > 0 && (
        <Button
          label={t('move.previous')}
          icon="chevron-left"
          iconOnly
          variant="secondary"
          onPress={() => moves.toPage(pages[index - 1])}
        />
      )}
      {page === REVIEW ? (
        <SubmitButton />
      ) : (
        <Button
          label={cramped ? t('move.on') : label}
          accessibilityLabel={label}
          onPress={() => moves.toNextOpenOn(onward)}
          style={styles.main}
        />
      )}
      {next && next !== onward && (
        <Button
          label={t('move.next', { page: pageTitle(next, t) })}
          icon="chevron-right"
          iconOnly
          variant="secondary"
          onPress={() => moves.toPage(next)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
