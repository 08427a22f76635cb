// No figure is worked out afresh: each entry's minutes are only given their codes.
export const up = db =>
  db.raw(`
    alter table orgs
      add "ruleSet" text not null default 'standard',
      add "dayStartsAt" text not null default '00:00',
      add "fortnightFrom" date,
      add "doubleDailyHours" double precision not null default 0,
      add "rulesConfirmedAt" timestamptz,
      -- It has paid wages under rules that nobody confirmed, and confirming leaves those alone.
      add "predatesRuleSets" boolean not null default false;
    update orgs set "predatesRuleSets" = true, "pastRules" = (
      select coalesce(jsonb_agg(rules || jsonb_build_object(
        'ruleSet', "ruleSet", 'dayStartsAt', "dayStartsAt",
        'fortnightFrom', null, 'doubleDailyHours', 0) order by place), '[]')
      from jsonb_array_elements("pastRules") with ordinality as past (rules, place));

    alter table users rename "pastHourly" to "pastRules";
    alter table users add "ruleSet" text;
    update users set "pastRules" = (
      select jsonb_agg(rules || jsonb_build_object('ruleSet', null) order by place)
      from jsonb_array_elements("pastRules") with ordinality as past (rules, place))
    where "pastRules" <> '[]';

    alter table entries
      add "continuesId" uuid,
      add hours jsonb not null default '[]',
      add "overtimeReasons" jsonb not null default '[]';
    update entries set
      hours = (
        select jsonb_agg(jsonb_build_object('code', code, 'minutes', minutes) order by place)
        from (values (1, 'regular', "workedMin" - "overtimeMin"), (2, 'overtime', "overtimeMin"))
          as lines (place, code, minutes)
        where minutes > 0),
      "overtimeReasons" = (
        select coalesce(jsonb_agg(jsonb_build_object(
          'code', 'overtime', 'rule', rule, 'minutes', minutes) order by place), '[]')
        from (values (1, 'weekly', "overtimeMin" - "dailyOvertimeMin"), (2, 'daily', "dailyOvertimeMin"))
          as reasons (place, rule, minutes)
        where minutes > 0)
    where "workedMin" > 0;

    -- Checks left waiting would keep a later migration from altering these tables.
    set constraints all immediate;
  `);
