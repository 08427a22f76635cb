export default {
  reason_required: {
    status: 422,
    en: 'Give a reason for this change.',
    es: 'Indica el motivo de este cambio.',
  },
  note_required: {
    status: 422,
    en: 'Add a note that tells your manager what happened.',
    es: 'Agrega una nota que explique a tu gerente qué pasó.',
  },
  nothing_changed: {
    status: 422,
    en: 'This is the same as what is recorded. Change a time or a break first.',
    es: 'Es igual a lo que está registrado. Cambia primero una hora o un descanso.',
  },
  clock_in_required: {
    status: 422,
    en: 'Give the time that the shift started.',
    es: 'Indica la hora a la que empezó el turno.',
  },
  clock_out_required: {
    status: 422,
    en: 'This shift is over, so give the time that it ended.',
    es: 'Este turno ya terminó, así que indica la hora de salida.',
  },
  out_before_in: {
    status: 422,
    en: 'Clock-out must be after clock-in.',
    es: 'La salida debe ser posterior a la entrada.',
  },
  time_in_future: {
    status: 422,
    en: 'That time is in the future.',
    es: 'Esa hora está en el futuro.',
  },
  date_too_far: {
    status: 422,
    en: 'That date is more than ten years away. Check the year.',
    es: 'Esa fecha está a más de diez años. Revisa el año.',
  },
  time_skipped: {
    status: 422,
    en: 'That time does not exist on that date, because the clocks go forward.',
    es: 'Esa hora no existe en esa fecha, porque el reloj se adelanta.',
  },
  time_repeated: {
    status: 422,
    en: 'That time happens twice on that date, because the clocks go back. Choose which you mean.',
    es: 'Esa hora ocurre dos veces en esa fecha, porque el reloj se atrasa. Elige cuál es.',
  },
  break_ends_before_start: {
    status: 422,
    en: 'A break must end after it starts.',
    es: 'Un descanso debe terminar después de empezar.',
  },
  break_end_required: {
    status: 422,
    en: 'A break was never ended. Give the time that it ended, or remove it.',
    es: 'Un descanso quedó sin terminar. Indica a qué hora terminó o quítalo.',
  },
  break_outside_entry: {
    status: 422,
    en: 'A break falls outside the shift. Move it or remove it.',
    es: 'Un descanso queda fuera del turno. Muévelo o quítalo.',
  },
  breaks_overlap: {
    status: 422,
    en: 'Two breaks overlap.',
    es: 'Dos descansos se superponen.',
  },
  entry_overlap: {
    status: 409,
    en: 'These hours overlap the entry that starts at {{time}} on {{date}}.',
    es: 'Estas horas se superponen con el registro que empieza a las {{time}} del {{date}}.',
  },
  entry_changed: {
    status: 409,
    en: 'Someone has just changed this entry. Check it and try again.',
    es: 'Alguien acaba de cambiar este registro. Revísalo e inténtalo de nuevo.',
  },
  decide_singly: {
    status: 409,
    en: 'This needs a closer look, so it can’t be accepted along with others.',
    es: 'Esto necesita más atención, así que no se puede aceptar junto con otros.',
  },
  request_overlap: {
    status: 409,
    en: 'You have already asked for the shift that starts at {{time}} on {{date}}. Withdraw that request to send other times.',
    es: 'Ya pediste el turno que empieza a las {{time}} del {{date}}. Retira esa solicitud para enviar otras horas.',
  },
  request_pending: {
    status: 409,
    en: 'This entry already has a request waiting. Withdraw it to send another.',
    es: 'Este registro ya tiene una solicitud pendiente. Retírala para enviar otra.',
  },
  request_changed: {
    status: 409,
    en: 'This request has just changed. Check it and try again.',
    es: 'Esta solicitud acaba de cambiar. Revísala e inténtalo de nuevo.',
  },
  own_review: {
    status: 403,
    en: 'Another manager decides on your own hours and requests.',
    es: 'Otro gerente decide sobre tus propias horas y solicitudes.',
  },
  already_decided: {
    status: 409,
    en: 'This request has already been decided.',
    es: 'Esta solicitud ya se resolvió.',
  },
  request_withdrawn: {
    status: 409,
    en: 'This request has been withdrawn.',
    es: 'Esta solicitud fue retirada.',
  },
  range_backwards: {
    status: 422,
    en: 'The last date is before the first.',
    es: 'La fecha final es anterior a la inicial.',
  },
  range_too_long: {
    status: 422,
    en: 'Choose a range of at most {{max}} days.',
    es: 'Elige un periodo de {{max}} días como máximo.',
  },
  week_too_late: {
    status: 422,
    en: 'A change can start next week at the latest.',
    es: 'Un cambio puede empezar la próxima semana a más tardar.',
  },
};
