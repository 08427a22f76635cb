export default {
  invitation: {
    subject: 'Tu cuenta de Punchwell está lista',
    heading: 'Te damos la bienvenida, {{name}}',
    what: '{{org}} te dio una cuenta en Punchwell, donde marcas tu entrada y ves tus horas y tu horario.',
    next: 'Abre la app Punchwell e inicia sesión con {{email}}. No hay contraseña: te enviamos un código por correo. Si aún no tienes la app, pídesela a tu gerente.',
  },
  addressChanged: {
    subject: 'Tu correo de Punchwell cambió',
    heading: 'Cambió el correo con el que inicias sesión',
    what: 'Un gerente de {{org}} pasó tu cuenta de Punchwell a otro correo. {{email}} ya no sirve para iniciar sesión. Tus fotos del rostro se borraron para que nadie más pueda verlas.',
    next: 'Si no lo esperabas, habla con tu gerente.',
  },
  addressRemoved: {
    subject: 'Se quitó tu correo de Punchwell',
    heading: 'Se quitó el correo con el que inicias sesión',
    what: 'Un gerente de {{org}} quitó {{email}} de tu cuenta de Punchwell, así que ya no sirve para iniciar sesión. Tus horas se conservan y puedes marcar en un quiosco. Tus fotos del rostro se borraron.',
    next: 'Si no lo esperabas, habla con tu gerente.',
  },
  ownAddressChanged: {
    subject: 'Tu correo de Punchwell cambió',
    heading: 'Cambiaste el correo con el que inicias sesión',
    what: '{{email}} ya no sirve para entrar a tu cuenta de Punchwell en {{org}}.',
    next: 'Si no fuiste tú, avisa a otro gerente o a quien administra {{url}}.',
  },
  addressRecovered: {
    subject: 'Tu correo de Punchwell cambió',
    heading: 'Cambió el correo con el que inicias sesión',
    what: 'Quien administra {{url}} pasó tu cuenta en {{org}} a otro correo. {{email}} ya no sirve para iniciar sesión. Tus fotos del rostro se borraron para que nadie más pueda verlas.',
    next: 'Si no lo pediste, avísale.',
  },
  privacy: 'Qué guarda Punchwell y quién puede verlo: {{url}}/privacy',
};
