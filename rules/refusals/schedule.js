export default {
  shift_ends_before_start: {
    status: 422,
    en: 'A shift must end after it starts. If it runs overnight, end it on the next day.',
    es: 'Un turno debe terminar después de empezar. Si pasa de la medianoche, termínalo al día siguiente.',
  },
  shift_too_long: {
    status: 422,
    en: 'A shift can last {{max}} hours at most. Check the dates.',
    es: 'Un turno puede durar {{max}} horas como máximo. Revisa las fechas.',
  },
  shift_overlap: {
    status: 409,
    en: 'This overlaps a shift that {{name}} already has, from {{time}} on {{date}} until {{endTime}}.',
    es: 'Se superpone con un turno que {{name}} ya tiene ({{date}}, de {{time}} a {{endTime}}).',
  },
  changed_meanwhile: {
    status: 409,
    en: 'Someone else changed this while you had it open, so nothing was saved. Check what it is now, then save again.',
    es: 'Otra persona lo cambió mientras lo tenías abierto, así que no se guardó nada. Revisa cómo está ahora y vuelve a guardar.',
  },
  shift_published: {
    status: 409,
    en: 'This shift is published, so it can’t become a draft again. Change it or delete it.',
    es: 'Este turno ya está publicado y no puede volver a ser un borrador. Cámbialo o elimínalo.',
  },
  copy_same_week: {
    status: 422,
    en: 'Choose two different weeks.',
    es: 'Elige dos semanas distintas.',
  },
  drafts_changed: {
    status: 409,
    en: 'Someone has just changed these drafts, so nothing was done. Check them and try again.',
    es: 'Alguien acaba de cambiar estos borradores, así que no se hizo nada. Revísalos y vuelve a intentarlo.',
  },
  shifts_collide: {
    status: 409,
    en: 'In that time zone, a shift that {{name}} has on {{date}} would no longer fit. Move or delete it first.',
    es: 'En esa zona horaria, un turno de {{name}} del {{date}} ya no encajaría. Muévelo o elimínalo primero.',
  },
  shift_not_over: {
    status: 409,
    en: 'This shift hasn’t ended, so the person may still come.',
    es: 'Este turno aún no termina, así que la persona todavía puede llegar.',
  },
  shift_person_inactive: {
    status: 409,
    en: '{{name}} is deactivated. Reactivate them or choose someone else.',
    es: 'La cuenta de {{name}} está desactivada. Reactívala o elige a otra persona.',
  },
};
