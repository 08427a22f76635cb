import {ROUTES} from '@constants/routes';
import PersonScheduleScreen from '@screens/manager/schedule/PersonScheduleScreen';
import ScheduleBuilderScreen from '@screens/manager/schedule/ScheduleBuilderScreen';
import ShiftFormScreen from '@screens/manager/schedule/ShiftFormScreen';
import ScheduleScreen from '@screens/schedule/ScheduleScreen';

export default {
  [ROUTES.SCHEDULE]: ScheduleScreen,
  [ROUTES.SCHEDULE_BUILDER]: ScheduleBuilderScreen,
  [ROUTES.PERSON_SCHEDULE]: PersonScheduleScreen,
  [ROUTES.SHIFT_FORM]: ShiftFormScreen,
};
