export default {
  account_deactivated: {
    status: 401,
    en: 'Your account has been deactivated. Ask your manager if this is a mistake.',
    es: 'Tu cuenta fue desactivada. Si es un error, habla con tu gerente.',
  },
  account_deleted: {
    status: 401,
    en: 'This account has been deleted.',
    es: 'Esta cuenta fue eliminada.',
  },
  email_changed: {
    status: 401,
    en: 'Your email address was changed. Sign in with the new one.',
    es: 'Tu correo cambió. Inicia sesión con el nuevo.',
  },
  email_invalid: {
    status: 422,
    en: 'Enter an email address such as name@example.com.',
    es: 'Escribe un correo como nombre@ejemplo.com.',
  },
  unknown_email: {
    status: 404,
    en: 'Ask your employer for an account.',
    es: 'Pide una cuenta a tu empleador.',
  },
  sign_in_deactivated: {
    status: 403,
    en: 'This account has been deactivated. Ask your manager to reactivate it.',
    es: 'Esta cuenta fue desactivada. Pide a tu gerente que la reactive.',
  },
  email_taken: {
    status: 409,
    en: 'Someone in this organisation already has that email address.',
    es: 'Alguien de esta organización ya tiene ese correo.',
  },
  choose_employer: {
    status: 409,
    en: 'This address has more than one employer. Choose one.',
    es: 'Este correo tiene más de un empleador. Elige uno.',
  },
  new_orgs_closed: {
    status: 403,
    en: 'This server takes no new organisations. Ask your employer for an account.',
    es: 'Este servidor no admite organizaciones nuevas. Pide una cuenta a tu empleador.',
  },
  not_first_manager: {
    status: 403,
    en: 'This server is waiting for its first manager. Use the address that it was set up with.',
    es: 'Este servidor espera a su primer gerente. Usa la dirección con la que se configuró.',
  },
  mail_failed: {
    status: 503,
    en: 'The email could not be sent. Try again in a moment.',
    es: 'No se pudo enviar el correo. Inténtalo de nuevo en un momento.',
  },
  code_invalid: {
    status: 422,
    en: 'Enter the six digits from the email.',
    es: 'Escribe los seis dígitos del correo.',
  },
  code_wrong: {
    status: 422,
    en: 'That code is not right. Use the one in the newest email. Tries left: {{attemptsLeft}}.',
    es: 'Ese código no es correcto. Usa el del correo más reciente. Intentos restantes: {{attemptsLeft}}.',
  },
  long_code_needed: {
    status: 422,
    sentAs: 'code_expired',
    en: 'Too many wrong codes were tried. Enter the long code from the end of the email.',
    es: 'Se probaron demasiados códigos incorrectos. Escribe el código largo del final del correo.',
  },
  long_code_wrong: {
    status: 422,
    en: 'That long code is not right. Use the one in the newest email.',
    es: 'Ese código largo no es correcto. Usa el del correo más reciente.',
  },
  code_expired: {
    status: 422,
    en: 'That code no longer works. Ask for a new one.',
    es: 'Ese código ya no sirve. Pide uno nuevo.',
  },
  passkey_failed: {
    status: 0,
    en: 'This phone could not use a passkey. Try again, or use an emailed code.',
    es: 'Este teléfono no pudo usar una llave de acceso. Inténtalo de nuevo o usa un código por correo.',
  },
  passkey_unknown: {
    status: 404,
    en: 'That passkey no longer belongs to an account. Sign in with an emailed code.',
    es: 'Esa llave de acceso ya no pertenece a ninguna cuenta. Inicia sesión con un código por correo.',
  },
  passkey_refused: {
    status: 422,
    en: 'The passkey could not be verified. Try again.',
    es: 'No se pudo verificar la llave de acceso. Inténtalo de nuevo.',
  },
  passkey_exists: {
    status: 409,
    en: 'That passkey has already been added.',
    es: 'Esa llave de acceso ya fue agregada.',
  },
  too_many_passkeys: {
    status: 409,
    en: 'You can have {{limit}} passkeys at most. Remove one first.',
    es: 'Puedes tener {{limit}} llaves de acceso como máximo. Quita una primero.',
  },
};
