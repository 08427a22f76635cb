export default {
  pay_from_fixed: {
    status: 409,
    en: 'The first period’s start can’t change once a period is closed. A new schedule starts after the last closed day.',
    es: 'El inicio del primer periodo no puede cambiar después de cerrar un periodo. Un nuevo calendario empieza tras el último día cerrado.',
  },
  rules_unconfirmed: {
    status: 409,
    en: 'A manager must confirm the overtime rules before a period can be closed.',
    es: 'Un gerente debe confirmar las reglas de horas extra antes de cerrar un periodo.',
  },
  earlier_period_open: {
    status: 409,
    en: 'An earlier period is still open. Close that one first.',
    es: 'Hay un periodo anterior abierto. Ciérralo primero.',
  },
  period_not_begun: {
    status: 409,
    en: 'This period hasn’t begun, so it can’t be closed yet.',
    es: 'Este periodo no ha empezado, así que aún no se puede cerrar.',
  },
  period_not_ended: {
    status: 409,
    en: 'You can confirm these hours once the period has ended.',
    es: 'Podrás confirmar estas horas cuando termine el periodo.',
  },
  figures_changed: {
    status: 409,
    en: 'The hours have changed since you opened them. Check them again.',
    es: 'Las horas cambiaron desde que las abriste. Revísalas de nuevo.',
  },
  period_has_warnings: {
    status: 409,
    en: 'Some hours are still in doubt. Settle them, or close the period anyway.',
    es: 'Algunas horas siguen en duda. Resuélvelas o cierra el periodo de todos modos.',
  },
  period_closed: {
    status: 409,
    en: 'This period has already been closed.',
    es: 'Este periodo ya se cerró.',
  },
  period_not_closed: {
    status: 409,
    en: 'This period is already open.',
    es: 'Este periodo ya está abierto.',
  },
  period_not_latest: {
    status: 409,
    en: 'Only the period that was closed last can be reopened. Changes to this one are paid as adjustments.',
    es: 'Solo se puede reabrir el último periodo que se cerró. Los cambios en este se pagan como regularizaciones.',
  },
};
