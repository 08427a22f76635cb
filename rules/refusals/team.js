export default {
  last_manager: {
    status: 409,
    en: 'The organisation needs an active manager. Make someone else a manager first.',
    es: 'La organización necesita un gerente activo. Primero nombra gerente a otra persona.',
  },
  email_needed: {
    status: 400,
    en: 'Only an employee can be without an email address. Every other role signs in with one.',
    es: 'Solo un empleado puede no tener correo. Los demás roles inician sesión con uno.',
  },
  person_erased: {
    status: 409,
    en: 'This person’s account was deleted, so it can’t be changed.',
    es: 'La cuenta de esta persona fue eliminada y no se puede modificar.',
  },
  not_clocked_in: {
    status: 409,
    en: 'Your location is shared only while you are clocked in.',
    es: 'Tu ubicación solo se comparte mientras tienes la entrada marcada.',
  },
  site_unknown: {
    status: 404,
    en: 'That work site does not exist.',
    es: 'Ese lugar de trabajo no existe.',
  },
  site_retired: {
    status: 409,
    en: '{{site}} is retired. Restore it or choose another site.',
    es: '{{site}} está retirado. Restáuralo o elige otro lugar de trabajo.',
  },
};
