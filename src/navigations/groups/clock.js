import {ROUTES} from '@constants/routes';
import ClockInScreen from '@screens/employee/clockIn/ClockInScreen';
import FaceEnrolmentScreen from '@screens/employee/enrolment/FaceEnrolmentScreen';
import HomeScreen from '@screens/employee/home/HomeScreen';
import SessionEndedScreen from '@screens/employee/waiting/SessionEndedScreen';
import WaitingPunchesScreen from '@screens/employee/waiting/WaitingPunchesScreen';

export default {
  [ROUTES.HOME]: HomeScreen,
  [ROUTES.FACE_ENROLMENT]: FaceEnrolmentScreen,
  [ROUTES.CLOCK_IN]: ClockInScreen,
  [ROUTES.WAITING_PUNCHES]: WaitingPunchesScreen,
  [ROUTES.SESSION_ENDED]: SessionEndedScreen,
};
