export default {
  payroll_id_taken: {
    status: 409,
    en: '{{name}} already has that payroll ID.',
    es: '{{name}} ya tiene ese ID de nómina.',
  },
  file_setting_invalid: {
    status: 422,
    en: 'That payroll doesn’t take “{{value}}” here. Copy it exactly as your payroll shows it.',
    es: 'Esa nómina no admite “{{value}}” aquí. Cópialo tal como aparece en tu nómina.',
  },
  file_needs_closing: {
    status: 409,
    en: 'Close this period before you make its file for {{vendor}}.',
    es: 'Cierra este periodo antes de crear su archivo para {{vendor}}.',
  },
  file_incomplete: {
    status: 422,
    en: 'The file for {{vendor}} still needs: {{list}}.',
    es: 'Al archivo para {{vendor}} aún le falta: {{list}}.',
  },
};
