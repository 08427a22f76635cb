export default {
  invitation: {
    subject: 'Tu cuenta de Punchwell está lista',
    heading: 'Te damos la bienvenida, {{name}}',
    what: '{{org}} te dio una cuenta en Punchwell, donde marcas tu entrada y ves tus horas y tu horario.',
    join: 'Empezar',
    next: 'Inicia sesión con {{email}}. No hay contraseña: te enviamos un código por correo. Si la app te pide la dirección de tu empleador, es {{host}}',
  },
  join: {
    title: 'Únete a tu equipo en Punchwell',
    intro: 'Marca tu entrada con un toque y consulta tus horas y tu horario.',
    withApp: 'Con la app del teléfono',
    get: 'Instala Punchwell.',
    ios: 'Descargar para iPhone',
    android: 'Descargar para Android',
    comeBack: 'Vuelve a esta página y ábrela.',
    open: 'Abrir en la app',
    orType: 'O escribe esta dirección en la app:',
    inBrowser: 'En este navegador',
    nothingToInstall:
      'No hay que instalar nada. Puedes agregarla a tu pantalla de inicio.',
    useBrowser: 'Continuar en el navegador',
    haveApp: '¿Ya tienes la app del teléfono?',
    signIn:
      'Inicia sesión con el correo que le diste a tu gerente. No hay contraseña: te enviamos un código por correo.',
  },
  poster: {
    title: 'Marca tu entrada con Punchwell',
    text: 'Escanea esto con la cámara de tu teléfono e inicia sesión con el correo que le diste a tu gerente.',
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
    what: 'Un gerente de {{org}} quitó {{email}} de tu cuenta de Punchwell, así que ya no sirve para iniciar sesión. Tus horas se conservan. Tus fotos del rostro se borraron.',
    what_kiosk:
      'Un gerente de {{org}} quitó {{email}} de tu cuenta de Punchwell, así que ya no sirve para iniciar sesión. Tus horas se conservan y puedes marcar en un quiosco. Tus fotos del rostro se borraron.',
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
  import: {
    skipped: {
      not_a_person: 'Es un total, un encabezado o una nota.',
      left: 'Ya no trabaja aquí.',
      no_name: 'No tiene nombre.',
      bad_name:
        'El nombre es demasiado largo, no tiene letras o tiene caracteres ilegibles.',
      bad_email: '“{{value}}” no es una dirección de correo.',
      bad_payroll_id:
        '“{{value}}” no es un ID de nómina. Da formato de texto a esa columna.',
      id_repeated: 'La fila {{other}} da este ID de nómina a otra persona.',
      email_repeated:
        'La fila {{other}} da este correo a otra persona. Cada quien necesita el suyo, o ninguno.',
      id_taken: 'Este ID de nómina es de {{name}}.',
      email_taken: 'Este correo es de {{name}}.',
      id_elsewhere:
        'El ID de nómina que {{name}} tiene ahora está en otra fila. Revisa que las columnas coincidan.',
      listed_twice: 'La fila {{other}} ya corresponde a {{name}}.',
      name_shared:
        'Varias personas tienen este nombre. Agrega un ID de nómina o un correo para distinguirlas.',
      deactivated: 'Su cuenta está desactivada. Reactívala en su página.',
    },
    notes: {
      email_kept:
        'La lista tiene otro correo, que no se usa. Cámbialo en su página.',
      namesake: 'Otra persona tiene el mismo nombre.',
    },
  },
  privacy: 'Qué guarda Punchwell y quién puede verlo: {{url}}/privacy',
};
