export default {
  field_not_time: {
    status: 422,
    en: '“{{field}}” must be a time of day, written like 04:00.',
    es: '“{{field}}” debe ser una hora del día, escrita como 04:00.',
  },
  limit_too_short: {
    status: 422,
    en: 'This limit is less than a minute. Give it in hours, or 0 to turn it off.',
    es: 'Este límite es de menos de un minuto. Indícalo en horas, o pon 0 para desactivarlo.',
  },
  daily_over_weekly: {
    status: 422,
    en: 'The daily limit can’t be higher than the weekly limit.',
    es: 'El límite diario no puede ser mayor que el semanal.',
  },
  double_before_overtime: {
    status: 422,
    en: 'Double time must start later in the day than overtime does.',
    es: 'El tiempo doble debe empezar más tarde en el día que las horas extra.',
  },
  meal_undecided: {
    status: 409,
    en: 'A meal was missed. Choose whether to pay the premium.',
    es: 'Faltó una comida. Elige si se paga la prima.',
  },
  no_meal_missed: {
    status: 409,
    en: 'This entry has no missed meal to decide.',
    es: 'En este registro no falta ninguna comida.',
  },
};
