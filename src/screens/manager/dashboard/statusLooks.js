import {ABSENT, ON_BREAK, WORKING} from '@redux/dashboardSelectors';

export const STATUS_LOOKS = {
  [WORKING]: {tone: 'blue', icon: 'clock-outline'},
  [ON_BREAK]: {tone: 'orange', icon: 'coffee-outline'},
  [ABSENT]: {tone: 'slate', icon: 'account-clock-outline'},
};

export const CONCERN_LOOKS = {
  longEntry: {tone: 'coral', icon: 'alert-outline'},
  overran: {tone: 'coral', icon: 'timer-alert-outline'},
  longBreak: {tone: 'yellow', icon: 'alert-outline'},
  flagged: {tone: 'yellow', icon: 'flag-outline'},
  sick: {tone: 'yellow', icon: 'thermometer'},
  leave: {tone: 'yellow', icon: 'calendar-account-outline'},
  partLeave: {tone: 'slate', icon: 'calendar-account-outline'},
};
