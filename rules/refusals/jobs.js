export default {
  job_unknown: {
    status: 404,
    en: 'That job does not exist.',
    es: 'Ese puesto no existe.',
  },
  job_retired: {
    status: 409,
    en: 'The job {{job}} is retired. Choose another.',
    es: 'El puesto {{job}} está retirado. Elige otro.',
  },
  job_name_taken: {
    status: 409,
    en: 'There is already a job called {{job}}.',
    es: 'Ya hay un puesto llamado {{job}}.',
  },
  job_name_retired: {
    status: 409,
    en: 'A retired job is called {{job}}. Restore it, or choose another name.',
    es: 'Un puesto retirado se llama {{job}}. Restáuralo o elige otro nombre.',
  },
  nothing_to_switch: {
    status: 409,
    en: 'You are already clocked in for that job and site.',
    es: 'Ya tienes la entrada marcada en ese puesto y lugar.',
  },
  switch_outside_site: {
    status: 409,
    en: 'You are {{distance}} from {{site}}. Switch once you arrive. Your time keeps counting.',
    es: 'Estás a {{distance}} de {{site}}. Haz el cambio al llegar. Tu tiempo sigue contando.',
  },
  job_not_yours: {
    status: 409,
    en: '{{job}} isn’t one of your jobs. Ask your manager to add it.',
    es: '{{job}} no es uno de tus puestos. Pídele a tu gerente que lo agregue.',
  },
};
