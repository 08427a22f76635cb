import {domainToUnicode} from 'node:url';

// The rule of http/kinds.js as it stood at this migration, which must not change along with it.
function oneSpellingOf(email) {
  const [name, domain] = email.split('@');
  const letters = /\P{ASCII}|xn--/u.test(domain) && domainToUnicode(domain);
  return `${name.replace(/[‘’‛ʼ´′＇]/g, "'")}@${letters || domain}`;
}

/**
 * Respells stored addresses. If that gives two people in one organisation the same one, both keep
 * it, and whoever signs in with it picks the account.
 */
async function respell(db) {
  const users = await db('users')
    .whereRaw(`email ~ '[^ -~]|xn--'`)
    .orderBy('createdAt');
  for (const {id, orgId, name, email: typed, aliases} of users) {
    const email = oneSpellingOf(typed);
    if (email === typed) continue;
    const [{lastRevision: revision}] = await db('orgs')
      .where({id: orgId})
      .increment('lastRevision')
      .returning('lastRevision');
    await db('revisions').insert({
      orgId,
      revision,
      stamp: db.raw('left(md5(random()::text), 12)'),
      at: db.fn.now(),
    });
    await db('users')
      .where({id})
      .update({
        email,
        sharedEmail: (await db('users').where({orgId, email}).first())?.email,
        aliases: JSON.stringify([...(aliases ?? []), {name, email: typed}]),
        revision,
      });
  }
}

export async function up(db) {
  await db.raw(`
    alter table users drop constraint users_email_key, add "sharedEmail" text;

    -- Several codes for one address can be alive at once.
    alter table codes
      drop constraint codes_pkey,
      add id uuid primary key default gen_random_uuid(),
      add "longCodeHash" text,
      add "mailFailed" boolean not null default false,
      drop guesses;
    create index on codes ("emailHash");

    alter table sessions add device text;

    -- One row, from the moment that the server has had an organisation.
    create table "firstOrg" (founded boolean primary key);
    insert into "firstOrg" select true from orgs limit 1;

    -- What was saved under each clientId, so that a retry finds it.
    create table saves (
      key text primary key,
      "inputHash" text not null,
      "recordId" uuid not null,
      "expiresAt" timestamptz not null
    );
  `);
  await respell(db);
  await db.raw(`
    create index on users (email);
    create unique index on users ("orgId", email) where email is distinct from "sharedEmail";
  `);
}
