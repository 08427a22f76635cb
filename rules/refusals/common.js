export default {
  offline: {
    status: 0,
    en: 'No connection. Check your signal and try again.',
    es: 'Sin conexión. Revisa la señal e inténtalo de nuevo.',
  },
  timeout: {
    status: 0,
    en: 'The server took too long to answer. Try again.',
    es: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
  },
  server_error: {
    status: 500,
    en: 'The server had a problem. Try again in a moment.',
    es: 'El servidor tuvo un problema. Inténtalo de nuevo en un momento.',
  },
  signed_out: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Vuelve a iniciar sesión.',
  },
  managers_only: {
    status: 403,
    en: 'Your role doesn’t allow this. Ask a manager.',
    es: 'Tu rol no permite hacer esto. Pídeselo a un gerente.',
  },
  not_found: {
    status: 404,
    en: 'That record does not exist.',
    es: 'Ese registro no existe.',
  },
  route_unknown: {
    status: 404,
    en: 'There is nothing at this address.',
    es: 'No hay nada en esta dirección.',
  },
  https_required: {
    status: 403,
    en: 'This server only answers over HTTPS.',
    es: 'Este servidor solo responde por HTTPS.',
  },
  not_ready: {
    status: 503,
    en: 'The server is not ready. Try again in a moment.',
    es: 'El servidor no está listo. Inténtalo de nuevo en un momento.',
  },
  server_busy: {
    status: 503,
    en: 'The server is busy. Try again in a moment.',
    es: 'El servidor está ocupado. Inténtalo de nuevo en un momento.',
  },
  too_many_at_once: {
    status: 429,
    en: 'You have too many downloads or reports under way. Try again when they finish.',
    es: 'Tienes demasiadas descargas o informes en curso. Inténtalo de nuevo cuando terminen.',
  },
  too_often: {
    status: 429,
    en: 'Too many tries. Wait {{minutes}} min and try again.',
    es: 'Demasiados intentos. Espera {{minutes}} min e inténtalo de nuevo.',
  },
  body_too_large: {
    status: 413,
    en: 'The request is larger than {{limit}} KB.',
    es: 'La solicitud supera los {{limit}} KB.',
  },
  body_unreadable: {
    status: 422,
    en: 'The request could not be read. Send a JSON object, or a complete form with one file at most.',
    es: 'No se pudo leer la solicitud. Envía un objeto JSON o un formulario completo con un archivo como máximo.',
  },
  field_required: {
    status: 422,
    en: '“{{field}}” is required.',
    es: 'Falta “{{field}}”.',
  },
  field_invalid: {
    status: 422,
    en: '“{{field}}” is not in the expected form.',
    es: '“{{field}}” no tiene el formato esperado.',
  },
  field_too_long: {
    status: 422,
    en: '“{{field}}” can have {{limit}} characters at most.',
    es: '“{{field}}” admite {{limit}} caracteres como máximo.',
  },
  field_too_many: {
    status: 422,
    en: '“{{field}}” can have {{limit}} items at most.',
    es: '“{{field}}” admite {{limit}} elementos como máximo.',
  },
  field_too_small: {
    status: 422,
    en: '“{{field}}” must be {{limit}} or more.',
    es: '“{{field}}” debe ser {{limit}} o más.',
  },
  field_too_large: {
    status: 422,
    en: '“{{field}}” must be {{limit}} or less.',
    es: '“{{field}}” debe ser {{limit}} o menos.',
  },
  field_not_allowed: {
    status: 422,
    en: '“{{field}}” must be one of: {{allowed}}.',
    es: '“{{field}}” debe ser uno de estos valores: {{allowed}}.',
  },
  field_not_text: {
    status: 422,
    en: '“{{field}}” must be text, without control characters.',
    es: '“{{field}}” debe ser texto, sin caracteres de control.',
  },
  field_not_number: {
    status: 422,
    en: '“{{field}}” must be a number, such as 12.5.',
    es: '“{{field}}” debe ser un número, como 12.5.',
  },
  field_not_whole: {
    status: 422,
    en: '“{{field}}” must be a whole number.',
    es: '“{{field}}” debe ser un número entero.',
  },
  field_not_boolean: {
    status: 422,
    en: '“{{field}}” must be true or false.',
    es: '“{{field}}” debe ser true o false.',
  },
  field_not_date: {
    status: 422,
    en: '“{{field}}” must be a real date, written like 2027-03-28.',
    es: '“{{field}}” debe ser una fecha real, escrita como 2027-03-28.',
  },
  field_not_instant: {
    status: 422,
    en: '“{{field}}” must be a real time with its offset, written like 2027-03-28T09:00:00-05:00.',
    es: '“{{field}}” debe ser una hora real con su desfase, escrita como 2027-03-28T09:00:00-05:00.',
  },
  field_not_file: {
    status: 422,
    en: '“{{field}}” must be an uploaded file.',
    es: '“{{field}}” debe ser un archivo adjunto.',
  },
  time_zone_unknown: {
    status: 422,
    en: 'That time zone is not known. Use a name such as America/Chicago.',
    es: 'No se reconoce esa zona horaria. Usa un nombre como America/Mexico_City.',
  },
};
