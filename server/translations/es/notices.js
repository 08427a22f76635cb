export default {
  shift: 'Turno',
  note: 'Nota',
  was: 'Antes',
  reason: 'Motivo',
  footnote:
    'Enviado de parte de {{org}}. Puedes desactivar estos correos en la app, en Ajustes → Correos.',
  schedule: {
    week: {
      subject: 'Tu horario: {{dates}}',
      heading: 'Tu horario está listo',
      intro: '{{org}} publicó tu horario.',
    },
    change: {
      subject: 'Tu horario cambió: {{dates}}',
      heading: 'Tu horario cambió',
      intro: '{{org}} cambió tu horario.',
    },
    listed: 'Tus turnos',
    added: 'Nuevos',
    changed: 'Con cambios',
    removed: 'Ya no son tuyos',
    calendar:
      'Abre lo que va adjunto para actualizar tu calendario. La app siempre tiene tu horario al día.',
  },
  answers: {
    subjects: {
      approved: 'Tu solicitud fue aprobada',
      rejected: 'Tu solicitud fue rechazada',
      cancelled: 'Tu ausencia fue cancelada',
      several: '{{number}} de tus solicitudes ya tienen respuesta',
    },
    outcomes: {
      approved: 'Aprobada',
      rejected: 'Rechazada',
      cancelled: 'Cancelada',
    },
    kinds: {
      change: 'Corrección',
      missed_shift: 'Turno sin marcar',
      clock_in: 'Entrada sin marcar',
      sick: 'Enfermedad',
      vacation: 'Vacaciones',
      holiday: 'Día festivo',
      unpaid: 'Ausencia sin pago',
    },
  },
  waiting: {
    subject_one: 'Tienes {{count}} asunto por revisar',
    subject_other: 'Tienes {{count}} asuntos por revisar',
    kinds: {
      corrections: 'Correcciones',
      leave: 'Solicitudes de ausencia',
      entries: 'Registros con alertas',
      shifts: 'Turnos no trabajados',
    },
    next: 'Abre Punchwell y ve a Horas → Revisar. Recibes este correo una vez al día como máximo.',
  },
  stop: {
    link: 'Dejar de recibir estos correos',
    ask: '¿Dejar de recibir estos correos?',
    done: 'Estos correos están desactivados',
    expired: 'Este enlace ya no funciona',
    mailSchedule:
      'Correos sobre una semana publicada o un cambio en tus turnos.',
    mailAnswers: 'Correos con las respuestas a tus solicitudes.',
    mailWaiting: 'El correo diario sobre lo que tienes por revisar.',
    settings:
      'Puedes activar o desactivar cada tipo en la app, en Ajustes → Correos.',
  },
};
