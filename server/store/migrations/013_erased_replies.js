// Version 1.0 left a manager's reply to a correction in the history of a deleted account's entry.
export const up = db =>
  db.raw(`
    update "auditLog" set reason = 'Request approved'
    where cause = 'correction'
      and reason not in ('Request approved', 'Solicitud aprobada')
      and "userId" in (select id from users where "erasedAt" is not null)
  `);
