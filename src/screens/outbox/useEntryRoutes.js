import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

const ROUTES = {
  assessment: { form: 'Assessment', record: 'Report' },
  consulting: { form: 'ConsultingEdit', record: 'ConsultingRecord' },
};

/** Where a notice about this kind of entry is showing, and the ways on from there. */
export default function useEntryRoutes(kind) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const routes = ROUTES[kind];
  const isOutbox = name === 'Outbox';
  // Back returns to the outbox, but not to a form or a record that has been superseded.
  const move = isOutbox ? StackActions.push : StackActions.replace;
  const wayTo = (route) => (id) => navigation.dispatch(move(route, { id }));
  return {
    isOutbox,
    isForm: name === routes?.form,
    openForm: routes && wayTo(routes.form),
    openRecord: routes && name !== routes.record ? wayTo(routes.record) : undefined,
  };
}
