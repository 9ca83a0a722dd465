import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { pageTitle, REVIEW } from './pages';
import useSubmit from './useSubmit';
import { useProgress, useWizard } from './WizardContext';

function SubmitButton() {
  const { t } = useTranslation('wizard');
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
export default function PageActions({ page }) {
  const { t } = useTranslation('wizard');
  const { pages, moves } = useWizard();
  const finished = useProgress(({ doneOf }) => doneOf(page.items) === page.items.length);
  const index = pages.indexOf(page);
  const next = pages[index + 1];
  const nextLabel =
    next &&
    t('move.next', {
      page: next.step === page.step ? pageTitle(next, t) : t(`steps.${next.step}`),
    });

  return (
    <Row wrap={false} align="stretch">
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
          label={finished ? nextLabel : t('move.unanswered')}
          onPress={() => (finished ? moves.toPage(next) : moves.toNextOpenOn(page))}
          style={styles.main}
        />
      )}
      {!finished && (
        <Button
          label={nextLabel}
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
