export const up = db =>
  db.raw(`
    alter table users
      add "invitedAt" timestamptz,
      add "invitationDue" boolean not null default false;
    create index on users ("orgId") where "invitationDue";

    -- Version 1.0 didn't note a first sign-in, and forgot a session that ended. So an account
    -- has signed in if it has a session, founded its organisation, or ever did anything.
    update users set "neverSignedIn" = "erasedAt" is null
      and not "everEnrolled"
      and "enrolledAt" is null
      and "reminderLeadMin" = 30
      and "createdAt" > (select min("createdAt") from users first where first."orgId" = users."orgId")
      and id not in (
        select "userId" from sessions where "userId" is not null
        union select "userId" from passkeys
        union select "userId" from punches
        union select "userId" from corrections
        union select "userId" from confirmations
        union select "userId" from leave where "decidedAt" is distinct from "createdAt"
        union select "actorId" from "auditLog" where "actorId" is not null
        union select "decidedBy" from corrections where "decidedBy" is not null
        union select "decidedBy" from leave where "decidedBy" is not null
      )
      where "neverSignedIn" is null;
    alter table users
      alter "neverSignedIn" set not null,
      alter "neverSignedIn" set default false;

    -- Until now, everyone who was added as active was invited there and then.
    update users set "invitedAt" = "createdAt"
      where "neverSignedIn" and email is not null and "deactivatedAt" is distinct from "createdAt";
  `);
