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
    en: 'Only a manager can do this.',
    es: 'Solo un gerente puede hacer esto.',
  },
  not_found: {
    status: 404,
    en: 'That record does not exist.',
    es: 'Ese registro no existe.',
  },
};
