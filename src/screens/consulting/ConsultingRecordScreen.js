import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mayAmend } from '../../../rules/consulting/amendments.js';
import { mayVoidSession } from '../../../rules/voids/rights.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import wholeDates from '../../components/wholeDates';
import ConsultingSheet from '../../forms/components/consulting/ConsultingSheet';
import { useConsultingRecord, useAmendConsulting } from '../../hooks/consulting';
import { useDraft } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { useMarkSessionRead } from '../../hooks/useMarkRead';
import { useUser } from '../../stores/session';
import { describeSession, sessionTitle } from '../../utils/i18n/consulting';
import VoidButton from '../voids/VoidButton';
import VoidedNotice from '../voids/VoidedNotice';
import WithheldRecord from '../voids/WithheldRecord';
import ConsultingActions from './ConsultingActions';
import DraftNotice from '../outbox/DraftNotice';
import ToDoButton from '../toDo/ToDoButton';
import EarlierVersions from './EarlierVersions';
import NextVisitOffer from './NextVisitOffer';

const SUBJECT = 'consulting-sessions';

function Receipt({ readAt }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  return readAt ? (
    <Notice tone="good" icon="eye">
      <AppText>{wholeDates(t('record.readOn', { time: format.dateTime(readAt) }))}</AppText>
    </Notice>
  ) : (
    <Notice icon="send">{t('record.notRead')}</Notice>
  );
}

function AmendButton({ session }) {
  const { t } = useTranslation('consulting');
  const amend = useAmendConsulting();
  const isBegun = useDraft(session.id, (entry) => entry?.state === 'draft');
  return (
    <Button
      variant="secondary"
      compact
      icon="edit-2"
      label={t(isBegun ? 'record.continueAmending' : 'record.amend')}
      onPress={() => amend(session)}
    />
  );
}

export default function ConsultingRecordScreen({ route, navigation }) {
  const { id } = route.params;
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const user = useUser();
  const query = useConsultingRecord(id);
  const session = hasData(query) && !query.data.withheld ? query.data : undefined;
  const words = session && describeSession(session, t, format);
  const stands = session && !session.voided;
  const mayVoid = session && !session.unsent && mayVoidSession(user, session);
  const isAmendable = stands && mayAmend(user, session) && session.unsent !== 'refused';
  useMarkSessionRead(session);

  const controls = (words?.edited || session?.report || isAmendable) && (
    <Row justify="space-between">
      {words.edited && <Chip label={words.edited} icon="edit-2" outlined style={styles.edited} />}
      {session.report && (
        <Button
          variant="secondary"
          compact
          icon="file-text"
          label={t('form.openAssessment')}
          onPress={() => navigation.navigate('Report', { id: session.report.id })}
        />
      )}
      {isAmendable && <AmendButton session={session} />}
    </Row>
  );

  return (
    <Page
      // A new page starts at the top, where the notice of a void is.
      key={session?.voided?.at}
      title={t('common:routes.ConsultingRecord')}
      desk
      narrow
      footer={stands && <ConsultingActions session={session} words={words} />}
    >
      <DraftNotice id={id} />
      <QueryState
        query={query}
        isEmpty={({ withheld }) => withheld}
        empty={<WithheldRecord subject={SUBJECT} />}
      >
        {({ unsent, readAt, later }) => (
          <>
            {!stands && <VoidedNotice subject={SUBJECT} record={session} mayUndo={mayVoid} />}
            {user.role === 'officer' && stands && !unsent && (
              <>
                <Receipt readAt={readAt} />
                <NextVisitOffer session={session} />
              </>
            )}
            <ConsultingSheet
              title={sessionTitle(session, t)}
              {...{ words, controls }}
              underThings={
                <ToDoButton
                  isAbout={({ thing }) => words.things.some(({ id }) => id === thing?.id)}
                />
              }
            />
            {later && (
              <ConsultingSheet
                title={t('record.later')}
                words={describeSession(later, t, format)}
              />
            )}
            <EarlierVersions session={session} />
            {stands && mayVoid && (
              <Row>
                <VoidButton subject={SUBJECT} record={session} />
              </Row>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ edited: { alignSelf: 'center' } });
