import {
  ASK_MANAGER,
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {ASK_END} from '@redux/slices/punches';

export const PUNCH_LOOKS = {
  [CLOCK_IN]: {icon: 'login', tone: 'blue'},
  [BREAK_START]: {icon: 'coffee-outline', tone: 'orange'},
  [BREAK_END]: {icon: 'play-outline', tone: 'orange'},
  [SWITCH]: {icon: 'swap-horizontal', tone: 'blue'},
  [CLOCK_OUT]: {icon: 'logout', tone: 'slate'},
  [ASK_END]: {icon: 'clock-edit-outline', tone: 'yellow'},
  [ASK_MANAGER]: {icon: 'account-clock-outline', tone: 'yellow'},
};
