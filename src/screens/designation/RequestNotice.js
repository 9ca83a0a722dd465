import { isOfficial } from '../../../rules/accounts/roles.js';
import { useUser } from '../../stores/session';
import OwnRequest from './OwnRequest';
import RequestToAnswer from './RequestToAnswer';

/** The request for designation, and the next step. It is `plain` on the Designation screen. */
export default function RequestNotice(props) {
  const user = useUser();
  if (isOfficial(user)) return <RequestToAnswer {...props} />;
  return user.role === 'operator' && <OwnRequest {...props} />;
}
