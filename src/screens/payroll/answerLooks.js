/** How each state of a person's answer about their hours is drawn. */
export const ANSWER_LOOKS = {
  confirmed: {tone: 'green', icon: 'check'},
  disputed: {tone: 'yellow', icon: 'message-alert-outline'},
  lapsed: {tone: 'slate', icon: 'history'},
};
