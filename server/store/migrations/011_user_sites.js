export const up = db =>
  db.raw(`
    create table "userSites" (
      "userId" uuid references users on delete cascade,
      "siteId" uuid references sites on delete cascade,
      position smallint not null,
      primary key ("userId", "siteId")
    );
    create index on "userSites" ("siteId", "userId");

    insert into "userSites"
      select users.id, site.id::uuid, site.place - 1
      from users, jsonb_array_elements_text("siteIds") with ordinality as site (id, place);
    alter table users drop "siteIds";
  `);
