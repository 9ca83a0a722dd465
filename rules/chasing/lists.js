/** Why an officer may want to ring or text an operator. */
export const CHASE_LISTS = ['unconfirmed', 'unread', 'overdue', 'unassessed'];
