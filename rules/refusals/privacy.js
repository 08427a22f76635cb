export default {
  organisation_would_go: {
    status: 409,
    en: 'You’re the only person left, so deleting your account deletes the organisation too. Do that from Settings in the app, where you can export its hours first.',
    es: 'Eres la única persona que queda, así que al eliminar tu cuenta se elimina también la organización. Hazlo desde Ajustes en la app, donde puedes exportar antes sus horas.',
  },
  person_active: {
    status: 409,
    en: 'Only a deactivated person can be erased for them. Deactivate this person first.',
    es: 'Solo se puede borrar a una persona desactivada. Desactívala primero.',
  },
  visit_expired: {
    status: 403,
    en: 'This page has expired. Enter your email to get a new code.',
    es: 'Esta página venció. Escribe tu correo para recibir otro código.',
  },
  deletion_offline: {
    status: 503,
    en: 'Deletion needs a connection. Nothing has been changed.',
    es: 'Para eliminar datos se necesita conexión. No se cambió nada.',
  },
  punches_unsent: {
    status: 409,
    en: 'Not every punch could be sent, so nothing was deleted.',
    es: 'Hay marcaciones sin enviar. No se eliminó nada.',
  },
};
