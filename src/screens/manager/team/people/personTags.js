import {assignedSites} from '@punchwell/rules/geofence';
import {usesClock} from '@redux/teamSelectors';
import {awaitsSignIn} from '../invitations/useInvite';

const roleTag = role => ({
  look: {tone: 'slate'},
  holds: user => user.active && user.role === role,
});

/** Whether they have no way to clock in until a manager gives them a one-time PIN. */
export const needsPin = ({active, email, pin}) =>
  active && !email && pin === 'none';

/** What a manager should know about someone, each with its test and its chip's look. */
export const PERSON_TAGS = {
  neverSignedIn: {
    look: {tone: 'yellow', icon: 'email-outline'},
    holds: awaitsSignIn,
  },
  noPin: {look: {tone: 'yellow', icon: 'dialpad'}, holds: needsPin},
  notEnrolled: {
    look: {tone: 'yellow', icon: 'face-recognition'},
    holds: user => usesClock(user) && user.faceCheck && !user.enrolledAt,
  },
  noSite: {
    look: {tone: 'coral', icon: 'map-marker-off-outline'},
    holds: (user, sites) =>
      usesClock(user) && assignedSites(user, sites).length === 0,
  },
  manager: roleTag('manager'),
  supervisor: roleTag('supervisor'),
  bookkeeper: roleTag('bookkeeper'),
  deactivated: {look: {tone: 'slate'}, holds: user => !user.active},
};
