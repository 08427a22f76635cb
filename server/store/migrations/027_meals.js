export const up = db =>
  db.raw(`
    alter table entries
      add "missedMeals" jsonb not null default '[]',
      add "mealDecision" jsonb;

    alter table users add "mealWaiver" boolean not null default false;
    update users set "pastRules" = (
      select jsonb_agg(rules || jsonb_build_object('mealWaiver', false) order by place)
      from jsonb_array_elements("pastRules") with ordinality as past (rules, place))
    where "pastRules" <> '[]';

    -- Checks left waiting would keep a later migration from altering these tables.
    set constraints all immediate;
  `);
