const TAB_COUNT = 4;

// `marks` are the kinds of an operator's news that are found there.
const place = (name, icon, marks = []) => ({ name, icon, marks });

const PLACES = {
  operator: [
    place('OperatorHome', 'home'),
    place('ToDo', 'check-square', ['sentBack']),
    place('Schedule', 'calendar', ['visits']),
    place('History', 'clock', ['records', 'reports']),
    place('Reports', 'file-text'),
    place('Programmes', 'gift'),
  ],
  officer: [
    place('OfficerDashboard', 'grid'),
    place('PremisesList', 'map-pin'),
    place('Reports', 'file-text'),
    place('Schedule', 'calendar'),
    place('ConsultingList', 'message-square'),
  ],
  consultant: [
    place('OfficerDashboard', 'grid'),
    place('ConsultingList', 'message-square'),
    place('Schedule', 'calendar'),
    place('PremisesList', 'map-pin'),
    place('Reports', 'file-text'),
  ],
};

const TOOLS = [place('Outbox', 'upload-cloud'), place('Settings', 'settings')];

/** A role's main screens. With no `room` for them all, the first few are tabs and the rest a menu. */
export function destinationsFor(user, room) {
  const own = PLACES[user.isConsultant ? 'consultant' : user.role];
  const places = [...own, ...(user.isAdmin ? [place('Admin', 'sliders')] : [])];
  const all = [...places, ...TOOLS];
  const shown = room ? places.length : TAB_COUNT;
  return { all, tabs: all.slice(0, shown), more: all.slice(shown) };
}
