import {RETENTION_DAYS as DAYS, STATEMENT_DAYS} from '../privacy.js';

const MAILS_WAIT = `Si un correo no se puede enviar, espera cifrado ${DAYS.unsentMail} días como máximo.`;

export default {
  held: 'Qué se guarda sobre ti',
  who: 'Quién puede verlo',
  kept: 'Cuánto tiempo se guarda',
  kinds: {
    profile: {
      title: 'Perfil',
      who: 'Tú y los gerentes',
      kept: 'Hasta que se elimine tu cuenta',
    },
    reference: {
      title: 'Foto de referencia',
      who: 'Solo tú',
      kept: `Hasta que la borres, o ${DAYS.faceAfterDeactivation} días tras la desactivación`,
    },
    selfies: {
      title: 'Selfies de entrada',
      who: 'Solo tú',
      kept: `${DAYS.selfies} días`,
    },
    scores: {
      title: 'Puntajes faciales',
      who: 'Tú y los gerentes',
      kept: 'Lo mismo que tus datos faciales',
    },
    location: {
      title: 'Ubicación',
      who: 'Tú y los gerentes',
      kept: 'Hasta que la borres',
    },
    hours: {
      title: 'Horas y horario',
      who: 'Tú y los gerentes',
      kept: 'Se conservan para la nómina; sin tu nombre al eliminar tu cuenta',
    },
    notes: {
      title: 'Notas',
      who: 'Tú y los gerentes',
      kept: 'Hasta que se elimine tu cuenta',
    },
    signIn: {
      title: 'Sesiones y llaves de acceso',
      who: 'Solo tú',
      kept: 'Hasta que cierres sesión o las quites',
    },
  },
  counts: {
    none: 'Nada',
    profile: 'Nombre, correo, rol y lugares de trabajo',
    references: '1 foto, con medidas del rostro',
    selfies_one: '1 selfie',
    selfies_other: '{{count}} selfies',
    faceScores_one: '1 puntaje',
    faceScores_other: '{{count}} puntajes',
    positions_one: '1 posición',
    positions_other: '{{count}} posiciones',
    entries_one: '1 registro',
    entries_other: '{{count}} registros',
    sickDays_one: '1 día por enfermedad',
    sickDays_other: '{{count}} días por enfermedad',
    corrections_one: '1 solicitud de corrección',
    corrections_other: '{{count}} solicitudes de corrección',
    shifts_one: '1 turno',
    shifts_other: '{{count}} turnos',
    notes_one: '1 nota',
    notes_other: '{{count}} notas',
    sessions_one: '1 sesión',
    sessions_other: '{{count}} sesiones',
    passkeys_one: '1 llave de acceso',
    passkeys_other: '{{count}} llaves de acceso',
  },
  download: {
    action: 'Descargar mis datos',
    detail: 'Un archivo JSON con todo, incluidas las fotos',
  },
  erase: 'Solicitar la eliminación',
  goes: 'Qué se borra',
  stays: 'Qué se conserva',
  follows: 'Qué pasa después',
  final: 'Es inmediato y no se puede deshacer.',
  understood: 'Entiendo que no se puede deshacer',
  erasures: {
    face: {
      name: 'Datos faciales',
      action: 'Borrar datos faciales',
      detail: 'Foto de referencia, selfies y puntajes',
      title: '¿Borrar tus datos faciales?',
      confirm: 'Borrar',
      goes: 'Tu foto de referencia y las medidas de tu rostro, todas las selfies y todos los puntajes. Se retira tu consentimiento.',
      stays: 'Tus horas y el resultado de cada verificación facial.',
      follows:
        'Para volver a marcar entrada, toma otra foto de referencia o pide a tu gerente que desactive tu verificación facial. Los gerentes pueden ver que hiciste esta solicitud.',
      done: 'Se borraron tus datos faciales',
    },
    location: {
      name: 'Historial de ubicación',
      action: 'Borrar historial de ubicación',
      detail: 'Dónde marcaste entrada y salida',
      title: '¿Borrar tu historial de ubicación?',
      confirm: 'Borrar',
      goes: 'Las coordenadas y la distancia de cada entrada y salida, y tu posición en vivo.',
      stays:
        'Tus horas, el lugar de trabajo de cada registro y si estabas allí.',
      follows:
        'Tu ubicación se seguirá verificando y registrando, y se compartirá mientras estés en turno con la app abierta. Los gerentes pueden ver que hiciste esta solicitud.',
      done: 'Se borró tu historial de ubicación',
    },
    account: {
      name: 'Toda la cuenta',
      action: 'Eliminar cuenta',
      detail: 'Todo, menos las horas para la nómina',
      title: '¿Eliminar tu cuenta?',
      confirm: 'Eliminar',
      goes: 'Tu nombre, correo, datos faciales, ubicaciones, notas, turnos futuros y llaves de acceso.',
      stays:
        'Tus horas, turnos pasados, fechas de enfermedad y solicitudes, para la nómina, como “Exempleado” con un número.',
      follows: `Se marca tu salida y se cierra tu sesión en todos los teléfonos. Recibes por correo un comprobante con tus horas. Para poder pagarte, los gerentes reciben un solo correo con tu nombre, ese número y tus horas de los últimos ${STATEMENT_DAYS} días. ${MAILS_WAIT}`,
      done: 'Se eliminó tu cuenta',
    },
    organisation: {
      title: '¿Eliminar tu cuenta y {{org}}?',
      confirm: 'Eliminar todo',
      goes: 'Tu cuenta y toda la organización: lugares de trabajo, horario y todas las horas, también las de exempleados.',
      stays: 'Ningún registro. Los archivos que ya exportaste no se tocan.',
      follows: `Se cierra tu sesión en todos los teléfonos y recibes por correo un comprobante con tus propias horas. ${MAILS_WAIT}`,
      done: 'Se eliminaron tu cuenta y tu organización',
    },
    person: {
      title: '¿Borrar a {{name}}?',
      confirm: 'Borrar',
      goes: 'Su nombre, correo, datos faciales, ubicaciones, notas, turnos futuros y llaves de acceso.',
      stays:
        'Sus horas, turnos pasados, fechas de enfermedad y solicitudes, para la nómina, como “Exempleado” con un número.',
      follows: `No se podrá reactivar, y recibe por correo un comprobante con sus horas. Los gerentes reciben un solo correo con su nombre, ese número y sus horas de los últimos ${STATEMENT_DAYS} días. ${MAILS_WAIT}`,
    },
  },
  receipt: {
    title: 'Comprobante',
    reference: 'Referencia',
    requested: 'Solicitada',
    completed: 'Completada',
    erased: 'Qué se borró',
    mailed: 'Se envía una copia de este comprobante a tu correo.',
    pendingTitle: 'Tu solicitud quedó registrada',
    pending:
      'El borrado aún no termina. Continúa automáticamente y recibirás un correo cuando esté listo.',
    former:
      'Tus horas se conservan para la nómina como “Exempleado {{number}}”.',
    counts: {
      profile: 'Perfil, con nombre y correo',
      references: 'Foto de referencia y medidas',
      selfies: 'Selfies',
      faceScores: 'Puntajes faciales',
      positions: 'Posiciones',
      notes: 'Notas',
      futureShifts: 'Turnos futuros',
      passkeys: 'Llaves de acceso',
    },
  },
};
