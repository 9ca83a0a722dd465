import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carryThings, THING_STATES, thingContent } from '../../../rules/consulting/thingsToDo.js';
import { NOTE_LIMIT, THINGS_PER_SESSION } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import newId from '../../platform/newId';
import { colors, spacing } from '../../theme';
import { problemText } from '../../utils/i18n/problems';

const STATE_TONES = { open: 'attention', done: 'good', dropped: 'neutral' };

function ThingRow({ thing, number, errors, autoFocus, onChange, onRemove }) {
  const { t, i18n } = useTranslation('consulting');
  const problem = (name) =>
    errors?.[name] && problemText(errors[name].message, { ns: 'consulting', lng: i18n.language });
  const states = THING_STATES.map((value) => ({
    ...{ value, label: t(`things.state.${value}`), tone: STATE_TONES[value] },
  }));
  return (
    <Column gap="sm" role="group" aria-label={t('things.name', { number })} style={styles.row}>
      {thing.carried ? (
        <ChoiceGroup
          label={thing.text}
          hint={t('things.carried')}
          options={states}
          value={thing.state}
          onChange={(state) => onChange({ state })}
        />
      ) : (
        <TextField
          label={t('things.name', { number })}
          value={thing.text}
          limit={thing.text.length > NOTE_LIMIT / 2 ? NOTE_LIMIT : undefined}
          error={problem('text')}
          autoFocus={autoFocus}
          onChange={(text) => onChange({ text })}
        />
      )}
      {(thing.state === 'open' || errors?.dueOn) && (
        <Row wrap={false} align="flex-end">
          <DateField
            optional
            label={t('things.dueOn')}
            value={thing.dueOn ?? ''}
            error={problem('dueOn')}
            onChange={(day) => onChange({ dueOn: day || null })}
            style={styles.date}
          />
          {!thing.carried && (
            <Button
              iconOnly
              variant="quiet"
              icon="trash-2"
              label={t('things.remove', { number })}
              onPress={onRemove}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

/** A new record starts from what is still open in its programme, as soon as that is known. */
function useCarriedThings(form, progress) {
  const programme = useWatch({ control: form.control, name: 'programme' });
  const earlier = progress?.find((entry) => entry.programme === programme).thingsToDo;
  useEffect(() => {
    if (!earlier) return;
    const written = form.getValues('thingsToDo');
    const thingsToDo = carryThings(written, earlier);
    if (JSON.stringify(thingsToDo) !== JSON.stringify(written)) form.fill({ thingsToDo });
  }, [form, earlier]);
}

/** The record's list of things to do. `progress` is absent when nothing is to be carried into it. */
export default function ThingsField({ form, progress }) {
  const { t } = useTranslation('consulting');
  const { control, name, onChange: keep } = form.field('thingsToDo');
  const { field, fieldState } = useController({ control, name });
  const { value: things, onChange: show } = field;
  const [addedId, setAddedId] = useState(null);
  useCarriedThings(form, progress);

  function change(edit) {
    const edited = edit(form.getValues(name));
    show(edited);
    keep(edited);
  }

  function add() {
    const id = newId();
    setAddedId(id);
    change((all) => [...all, thingContent({ id, text: '' })]);
  }

  return (
    <Column gap="sm">
      <AppText variant="label">{t('things.title')}</AppText>
      <AppText variant="secondary">{t('things.hint')}</AppText>
      {things.map((thing, index) => (
        <ThingRow
          key={thing.id}
          thing={thing}
          number={index + 1}
          errors={fieldState.error?.[index]}
          autoFocus={thing.id === addedId}
          onChange={(changes) =>
            change((all) => all.map((one) => (one.id === thing.id ? { ...one, ...changes } : one)))
          }
          onRemove={() => change((all) => all.filter(({ id }) => id !== thing.id))}
        />
      ))}
      {things.length < THINGS_PER_SESSION ? (
        <Row>
          <Button compact variant="secondary" icon="plus" label={t('things.add')} onPress={add} />
        </Row>
      ) : (
        <AppText variant="secondary" tone={fieldState.error?.message && 'fail'}>
          {t('things.full', { limit: THINGS_PER_SESSION })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  date: { flex: 1 },
});
