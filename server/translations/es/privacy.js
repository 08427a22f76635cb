import promises from '@punchwell/rules/promises/es';

export default {
  ...promises,
  code: {
    subject: '{{code}} es el código para tus datos de Punchwell',
    heading: 'Confirma que eres tú',
    body: 'Escribe este código en la página web para descargar o borrar tus datos. No sirve para iniciar sesión.',
  },
  mail: {
    subject: 'Tu comprobante de eliminación de Punchwell ({{reference}})',
    asked: {
      app: 'Lo solicitaste en la app, para tu cuenta en {{org}}.',
      web: 'Lo solicitaste en la página web, para tu cuenta en {{org}}.',
      manager: 'Un gerente de {{org}} eliminó por ti tu cuenta desactivada.',
    },
    ownHours:
      'Adjuntamos todas tus horas. Guarda el archivo: no se puede volver a enviar.',
    worked: 'Tiempo trabajado',
    sickDays: 'Días por enfermedad',
    file: 'horas.csv',
  },
  statement: {
    subject: 'Últimas horas de {{name}}',
    what: 'Se eliminó la cuenta de {{name}}. Sus horas siguen en Horas y en las exportaciones como “Exempleado {{number}}”.',
    hours:
      'Para que puedas hacer su último pago, adjuntamos sus horas del {{from}} al {{to}}. Puede que algunas ya estén pagadas.',
    noHours: 'No tiene horas del {{from}} al {{to}}.',
    unsettled_one:
      '1 de sus registros o solicitudes espera revisión en Horas y puede cambiar lo que se le debe.',
    unsettled_other:
      '{{count}} de sus registros o solicitudes esperan revisión en Horas y pueden cambiar lo que se le debe.',
    handOver:
      'No tiene correo, así que entrégale {{file}}, que contiene todas sus horas.',
    handOverFile: 'todas-las-horas.csv',
    once: 'Punchwell ya no guarda su nombre, así que este correo no se puede volver a enviar. Consérvalo solo mientras lo necesite la nómina. Referencia {{reference}}.',
  },
  web: {
    language: 'Español',
    title: 'Descarga o borra tus datos',
    intro:
      'No necesitas la app, y funciona aunque tu cuenta esté desactivada. Te enviamos un código por correo para confirmar que eres tú.',
    email: 'Correo de tu cuenta de Punchwell',
    sendCode: 'Recibir un código',
    noEmail: 'No tengo correo',
    kioskText:
      'Con tu PIN, un quiosco de tu trabajo te da un código para esta página, aunque ya no trabajes ahí. Sirve por 7 días.',
    dataCode: 'Código del quiosco',
    codeTitle: 'Revisa tu correo',
    codeText:
      'Si {{email}} tiene una cuenta aquí, le enviamos un código de 6 dígitos.',
    code: 'Código',
    longCode: 'Código largo',
    continue: 'Continuar',
    resend: 'Enviar otro código',
    noCode:
      '¿No llegó? Revisa la dirección y el correo no deseado. Si ya no tienes ese buzón, pide a tu empleador que cambie la dirección o borre la cuenta.',
    employersTitle: 'Elige un empleador',
    employersText:
      'Cada uno tiene su propia cuenta para ti y no sabe de los demás. Se descargan o se borran de una en una.',
    others: 'Tus otros empleadores',
    accountAt: 'Esto es para tu cuenta en {{org}}.',
    yourData: 'Tus datos',
    whose:
      '{{name}}, en {{org}}. Tu código abre esta página por {{minutes}} minutos.',
    cancel: 'Cancelar',
    back: 'Volver a tus datos',
    finish: 'Cerrar sesión',
    faulty: {
      dataCode: 'Escribe el código del quiosco.',
      email: 'Escribe tu correo, como nombre@ejemplo.com.',
      code: 'Escribe el código que viene en el correo.',
      scope: 'Elige qué quieres borrar.',
    },
    refused: 'No se pudo hacer',
  },
  notice: {
    title: 'Aviso de privacidad',
    intro:
      'Punchwell es un reloj de asistencia. Tu empleador lo usa para registrar tus horas y confirmar quién marcó entrada y dónde. Tu empleador es el responsable de estos datos, así que consulta cualquier duda con un gerente. Nunca se venden ni se usan para publicidad.',
    schedule: 'Qué se guarda y por cuánto tiempo',
    kinds: {
      profile:
        'Tu nombre, correo, rol, lugares de trabajo y ajustes, para que puedas iniciar sesión y cobrar.',
      reference:
        'La foto con la que te registras y las medidas de tu rostro, que son datos biométricos, con la fecha de tu consentimiento. Si este lo indica, las medidas aprenden de hasta cuatro selfis.',
      selfies:
        'La foto que se toma en cada intento de marcar entrada, con una miniatura para detectar fotos repetidas. Las imágenes del giro de cabeza no se guardan.',
      scores:
        'Cuánto se pareció la selfi de cada entrada a tu foto de referencia.',
      location:
        'Dónde estabas en cada entrada y salida, y a qué distancia del lugar de trabajo.',
      hours:
        'Entradas, descansos y salidas con todos sus cambios, solicitudes de corrección, ausencias y turnos programados.',
      notes:
        'Lo que tú, un gerente o un supervisor escriben en tus solicitudes, ausencias y turnos.',
      signIn:
        'Qué teléfonos tienen tu sesión abierta, y tus llaves de acceso. Un código por correo dura 10 minutos, y una sesión termina tras 90 días sin uso.',
    },
    face: {
      title: 'Tu rostro',
      points: [
        'No se guarda nada hasta que aceptes. Si no aceptas, pide a tu gerente que desactive tu verificación facial.',
        'Las fotos y las medidas se guardan cifradas y se comparan en este servidor. Los gerentes y tus supervisores ven puntuaciones y resultados, y los contadores solo resultados. Ninguno ve fotos.',
        'Cada selfi se compara también con los compañeros registrados en tus lugares de trabajo, para señalar parecidos.',
        'Si un gerente cambia tu correo, tus datos faciales se borran para que quien tenga la nueva dirección no pueda verlos.',
        'La verificación puede equivocarse. Siempre puedes pedir a un gerente que agregue tu tiempo.',
      ],
    },
    location: {
      title: 'Tu ubicación',
      points: [
        'Se lee al marcar entrada o salida, y nunca en segundo plano.',
        'Mientras estás en turno con la app abierta, los gerentes y los supervisores de tus lugares ven también tu posición en vivo. Los contadores y tus demás compañeros nunca la ven.',
        'Solo se guarda la última posición en vivo. Se borra al marcar salida o salir de la app, y en pocos minutos si tu teléfono deja de responder.',
      ],
    },
    others: {
      title: 'Otras empresas',
      points: [
        'La app no tiene publicidad, analítica ni rastreo. Envía tus datos solo a este servidor, cifrados en tránsito.',
        'Cuando un gerente o supervisor abre un mapa, el proveedor del mapa ve su dirección IP, datos de su dispositivo y la zona que mira. Es Apple en un iPhone, y Google en Android si la app se compiló con Google Maps. Los nombres y marcadores se dibujan en el teléfono.',
        'La página para descargar o borrar tus datos usa una cookie, solo para recordar por dónde vas. También funciona sin ella.',
        'Los códigos, comprobantes y resúmenes de horas, tu horario y las respuestas a tus solicitudes pasan por el servicio de correo configurado en este servidor.',
      ],
    },
    rights: {
      title: 'Obtener una copia y borrar',
      text: 'No necesitas la aprobación de nadie. En la app, abre Ajustes y luego Privacidad y datos. Sin la app,',
      link: 'usa esta página',
    },
    limits: {
      title: 'Lo que el borrado no alcanza',
      points: [
        'Las horas que ya se exportaron y los correos que ya se enviaron.',
        'El teléfono de un gerente, supervisor o contador, hasta que vuelva a conectarse.',
        'Las copias de seguridad, hasta que quien administra este servidor las descarte. Si se restaura una, tus datos se borran de nuevo antes de que el servidor responda a nadie.',
        'La constancia de que hubo una solicitud: su referencia, alcance, fecha y cantidades. Los registros técnicos del servidor no contienen nombres, direcciones ni posiciones.',
      ],
    },
  },
};
