/** How each state of a person's answer about their hours is drawn. */
export const ANSWER_LOOKS = {
  confirmed: {tone: 'green', icon: 'check'},
  disputed: {tone: 'yellow', icon: 'message-alert-outline'},
  lapsed: {tone: 'slate', icon: 'history'},
};

/** What stands out about a person's share of a period. */
export const shareChips = (t, {totals, answer}) =>
  [
    answer && {
      ...ANSWER_LOOKS[answer.status],
      label: t(`payroll.answers.${answer.status}`),
    },
    totals.some(({minutes}) => minutes < 0) && {
      tone: 'coral',
      label: t('payroll.byHand.negative'),
    },
  ].filter(Boolean);
