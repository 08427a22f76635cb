export const up = db =>
  db.raw(`
    alter table entries add "acceptedAt" timestamptz;

    alter table sessions add "seenAt" timestamptz, add "seenBefore" timestamptz;

    alter table "sickDays"
      drop constraint "sickDays_userId_date_key",
      add "approvedBy" uuid,
      add "approvedAt" timestamptz;
    create index on "sickDays" ("userId", date);
    create unique index "sickDays_one_per_date" on "sickDays" ("userId", date)
      where status in ('pending', 'approved');

    update "sickDays" set "approvedBy" = "decidedBy", "approvedAt" = "decidedAt"
      where status = 'approved';

    -- A cancelled sick day was stored as a rejected one. Its two changes to pay tell it apart.
    update "sickDays" day
      set "approvedAt" = (
        select max(paid.at) from "payChanges" paid
        where (paid."orgId", paid."workDate", paid."userId") = (day."orgId", day.date, day."userId")
          and paid."sickDays" > 0)
      where status = 'rejected' and exists (
        select from "payChanges" unpaid
        where (unpaid."orgId", unpaid."workDate", unpaid."userId") = (day."orgId", day.date, day."userId")
          and unpaid."sickDays" < 0 and unpaid.at = day."decidedAt");
  `);
