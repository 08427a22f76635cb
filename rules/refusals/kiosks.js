export default {
  kiosk_unknown: {
    status: 401,
    en: 'This tablet isn’t paired. Ask a manager for a new code.',
    es: 'Esta tableta no está vinculada. Pide un código nuevo a un gerente.',
  },
  kiosk_ended: {
    status: 401,
    en: 'A manager has ended this kiosk.',
    es: 'Un gerente dio de baja este quiosco.',
  },
  kiosk_paired: {
    status: 409,
    en: 'This kiosk has a tablet already. End it, and add another.',
    es: 'Este quiosco ya tiene una tableta. Dalo de baja y agrega otro.',
  },
  kiosk_of_another: {
    status: 409,
    en: 'That code is another employer’s, and this device still holds unsent punches.',
    es: 'Ese código es de otro empleador, y este dispositivo aún tiene marcaciones sin enviar.',
  },
  kiosks_only: {
    status: 403,
    en: 'Only a kiosk can do that.',
    es: 'Solo un quiosco puede hacer eso.',
  },
  not_for_kiosks: {
    status: 403,
    en: 'That can’t be done at a kiosk.',
    es: 'Eso no se puede hacer en un quiosco.',
  },
  not_at_kiosk: {
    status: 404,
    en: 'This person can’t use this kiosk. Ask a manager.',
    es: 'Esta persona no puede usar este quiosco. Habla con un gerente.',
  },
  pairing_code_invalid: {
    status: 422,
    en: 'Enter the eight letters that the manager’s screen shows.',
    es: 'Escribe las ocho letras que muestra la pantalla del gerente.',
  },
  pairing_code_wrong: {
    status: 422,
    en: 'That code is wrong, used or too old. Ask a manager for a new one.',
    es: 'Ese código es incorrecto, ya se usó o venció. Pide uno nuevo a un gerente.',
  },
  visit_ended: {
    status: 401,
    en: 'Enter your PIN again to go on.',
    es: 'Vuelve a escribir tu PIN para continuar.',
  },
  proof_needed: {
    status: 403,
    en: 'The kiosk couldn’t tell that it is you. Use your PIN, or ask your manager.',
    es: 'El quiosco no pudo confirmar que eres tú. Usa tu PIN o avisa a tu gerente.',
  },
  pin_invalid: {
    status: 422,
    en: 'A PIN has six digits.',
    es: 'Un PIN tiene seis dígitos.',
  },
  pin_obvious: {
    status: 422,
    en: 'That PIN is too easy to guess. Choose another.',
    es: 'Ese PIN es muy fácil de adivinar. Elige otro.',
  },
  pin_unchanged: {
    status: 422,
    en: 'Choose a PIN that your manager doesn’t know.',
    es: 'Elige un PIN que tu gerente no conozca.',
  },
  pins_differ: {
    status: 422,
    en: 'Those two didn’t match. Start again.',
    es: 'Los dos no coinciden. Empieza de nuevo.',
  },
  pin_wrong: {
    status: 422,
    en: 'That PIN is not right. Tries left: {{attemptsLeft}}.',
    es: 'Ese PIN no es correcto. Intentos restantes: {{attemptsLeft}}.',
  },
  name_or_pin_wrong: {
    status: 422,
    en: 'That name and PIN don’t match. Type your full name as your manager entered it.',
    es: 'El nombre y el PIN no coinciden. Escribe tu nombre completo como lo registró tu gerente.',
  },
  pin_locked: {
    status: 429,
    en: 'Too many wrong PINs. Try again in {{minutes}} min, or ask your manager.',
    es: 'Demasiados PIN incorrectos. Inténtalo en {{minutes}} min o avisa a tu gerente.',
  },
  pin_not_set: {
    status: 409,
    en: 'You have no PIN yet. Ask your manager for one.',
    es: 'Aún no tienes PIN. Pide uno a tu gerente.',
  },
  pin_one_time: {
    status: 409,
    en: 'That is your one-time PIN. Use it to choose your own first.',
    es: 'Ese es tu PIN de un solo uso. Úsalo primero para elegir el tuyo.',
  },
  pin_expired: {
    status: 409,
    en: 'That one-time PIN is too old. Ask your manager for a new one.',
    es: 'Ese PIN de un solo uso venció. Pide uno nuevo a tu gerente.',
  },
  has_email: {
    status: 409,
    en: 'Use your email address on that page.',
    es: 'Usa tu correo en esa página.',
  },
  data_code_wrong: {
    status: 422,
    en: 'That code is wrong or too old. Get a new one at a kiosk.',
    es: 'Ese código es incorrecto o venció. Obtén uno nuevo en un quiosco.',
  },
};
