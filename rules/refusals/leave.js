export default {
  leave_overlap: {
    status: 409,
    en: 'There is already leave on {{date}} for {{name}}.',
    es: 'Ya hay una ausencia de {{name}} el {{date}}.',
  },
  leave_worked: {
    status: 409,
    en: '{{name}} worked on {{date}}, so leave can cover only part of that day. Give the hours that were missed.',
    es: '{{name}} trabajó el {{date}}, así que la ausencia solo puede cubrir parte de ese día. Indica las horas que faltó.',
  },
  leave_not_approved: {
    status: 409,
    en: 'Only approved leave can be cancelled.',
    es: 'Solo se puede anular una ausencia aprobada.',
  },
  leave_person_inactive: {
    status: 409,
    en: '{{name}} is no longer on the team on those dates.',
    es: '{{name}} ya no está en el equipo en esas fechas.',
  },
  leave_too_long: {
    status: 422,
    en: 'Leave and work come to more than 24 hours on {{date}} for {{name}}.',
    es: 'La ausencia y el trabajo de {{name}} suman más de 24 horas el {{date}}.',
  },
  leave_not_part: {
    status: 422,
    en: 'Those hours cover the whole shift. For part of the day, give fewer.',
    es: 'Esas horas cubren todo el turno. Para parte del día, indica menos.',
  },
  leave_date_outside: {
    status: 422,
    en: 'Hours are given for {{date}}, which is not a date of this leave.',
    es: 'Hay horas para el {{date}}, que no es una fecha de esta ausencia.',
  },
  leave_too_much: {
    status: 422,
    en: 'That is more than {{max}} days of leave in all. Choose fewer people or dates.',
    es: 'Son más de {{max}} días de ausencia en total. Elige menos personas o fechas.',
  },

  // The /sick-days routes answer with these in place of the first three.
  sick_day_exists: {
    status: 409,
    en: 'You have already asked for a sick day on that date.',
    es: 'Ya pediste un día por enfermedad en esa fecha.',
  },
  sick_day_worked: {
    status: 409,
    en: 'That date has recorded hours, so it cannot be a sick day.',
    es: 'Esa fecha tiene horas registradas, así que no puede ser un día por enfermedad.',
  },
  sick_day_not_approved: {
    status: 409,
    en: 'Only an approved sick day can be cancelled.',
    es: 'Solo se puede anular un día por enfermedad aprobado.',
  },
};
