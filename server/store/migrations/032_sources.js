export const up = db =>
  db.raw(`
    alter table punches add source text not null default 'phone'
      check (source in ('phone', 'browser', 'kiosk'));

    -- That of its clock-in or Switch, and null if a manager or a request began it.
    alter table entries add source text
      check (source in ('phone', 'browser', 'kiosk'));
    update entries set source = 'phone' where "clientId" is not null;

    -- An organisation that has only ever used phones stays so until a manager says otherwise.
    alter table orgs add "browserClockIn" boolean not null default false;
    alter table orgs alter "browserClockIn" set default true;
  `);
