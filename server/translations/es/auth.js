export default {
  notBuilt: {
    title: 'Aquí Punchwell aún no está listo para navegadores',
    text: 'La app del teléfono funciona como siempre. Para usar un navegador, avisa a quien administra este servidor.',
    operator:
      'Si eres tú: ejecuta esto en una instalación completa y pon la carpeta que crea donde indica WEB_APP_DIR. No hace falta reiniciar.',
  },
  subject: '{{code}} es tu código de Punchwell',
  signIn: {
    heading: 'Tu código para iniciar sesión',
    body: 'Escribe este código en Punchwell para iniciar sesión.',
  },
  newOrg: {
    heading: 'Confirma tu correo',
    body: 'Escribe este código en Punchwell para crear {{org}}, contigo como gerente.',
  },
  newEmail: {
    heading: 'Confirma tu nuevo correo',
    body: 'Escribe este código en Punchwell para entrar a {{org}} con este correo de ahora en adelante.',
  },
  longCode: 'Si se te pide el código largo, es {{longCode}}.',
  expiry:
    'Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie.',
  notYou: 'Si no pediste un código, puedes ignorar este correo.',
};
