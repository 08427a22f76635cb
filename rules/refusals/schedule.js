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
  shift_person_inactive: {
    status: 409,
    en: '{{name}} is deactivated. Reactivate them or choose someone else.',
    es: 'La cuenta de {{name}} está desactivada. Reactívala o elige a otra persona.',
  },
};
