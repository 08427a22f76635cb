import {sumHours} from '@punchwell/rules/payCodes';
import {DEFAULT_RULES} from '@punchwell/rules/payRules';
import {REFUSALS} from '@punchwell/rules/refusal';
import {screen} from '@testing-library/react-native';
import {likelyRuleSets, likelySchedule} from '@screens/payRules/likelyAnswers';
import {ruleSentences} from '@screens/payRules/ruleWording';
import i18n from '@translations/i18n';
import {createFormats} from '@utils/formats';
import {search} from '@utils/search';
import {describeZone, zonesFrom} from '@utils/timeZones';
import {setUpWorld} from '../support';
import {
  createTeam,
  fill,
  gone,
  pick,
  press,
  see,
  shift,
} from '../timesheets/support';

const world = setUpWorld();

const orgOf = ({orgId}) => world.store.get('orgs', {id: orgId});

test('a Texas builder who skipped the settings is asked before paying, and owes no overtime', async () => {
  const {manager, employee} = await createTeam(world);
  for (const day of [1, 2, 3, 4, 7]) {
    await world.addEntry(manager, employee, shift(day, '06:00', '16:00'));
  }
  async function hours() {
    const entries = await world.store.list('entries', {userId: employee.id});
    return sumHours(entries.flatMap(entry => entry.hours));
  }
  await world.renderApp({as: manager});
  await see('Before anyone is paid');
  await press('Confirm your pay rules');

  // No answer is guessed.
  await press('Confirm');
  expect(await screen.findAllByText('Choose one.')).toHaveLength(3);

  await press(/^Most US states/, 'radio');
  await see('Overtime starts after 40 h in a week.');
  await see('Breaks of up to 20 min are paid.');
  expect(await see(/isn’t legal advice/)).toHaveLength(1);
  await press(/^How often do you pay/);
  await press(/^Every two weeks/, 'radio');
  await pick('Hours are already paid up to', '2027-06-06');
  await see('40 h');
  await see('10 h');
  await pick('Hours are already paid up to', '2027-05-30');
  await see('50 h');
  await press('Confirm');
  await see('+10 h regular · −10 h overtime');
  expect(await hours()).toContainEqual({code: 'overtime', minutes: 600});
  await press('Recalculate');

  await see('Pay rules confirmed');
  await gone('Before anyone is paid');
  expect(await manager.api.get('/pay-periods/2027-05-31')).toMatchObject({
    to: '2027-06-13',
    blockedBy: null,
    totals: [{code: 'regular', minutes: 3000}],
  });
});

test('a new organisation finds a place outside its zone, and a failed save loses no answer', async () => {
  const manager = await world.createOrg();
  const phone = await world.renderApp({as: manager});
  await press('Start');
  await press(/^Somewhere else/);
  await fill('Search', 'quebec');
  await press(/^Your own limits/, 'radio');
  await fill('Daily overtime after', '0');
  await see('Overtime starts after 40 h in a week.');
  await press(/^How often do you pay/);
  await press(/^Twice a month/, 'radio');
  await see(/1 – 15 Jun 2027, then 16 – 30 Jun 2027/);

  phone.intercept(() => new Response('', {status: 500}));
  await press('Confirm');
  await see(REFUSALS.server_error.en);
  phone.intercept(null);
  await press('Confirm');
  await see('1 of 3');
  expect(await orgOf(manager)).toMatchObject({
    ruleSet: 'standard',
    overtimeDailyHours: 0,
    rulesConfirmedAt: expect.any(String),
    payEvery: 'half_month',
    payFrom: '2027-06-01',
  });
});

test.each([
  ['America/Los_Angeles', 'us-ca', 'two_weeks'],
  ['America/Juneau', 'us-ak', 'two_weeks'],
  ['America/Phoenix', 'us', 'two_weeks'],
  ['America/Toronto', 'ca-on', 'two_weeks'],
  ['America/Mexico_City', 'standard', 'half_month'],
  ['UTC', 'standard', 'month'],
])('%s is offered %s first, paid by %s', (zone, ruleSet, payEvery) => {
  expect(likelyRuleSets(zone)[0]).toBe(ruleSet);
  expect(likelySchedule(zone)).toBe(payEvery);
});

test.each([
  ['us-co', /after 12 h in a day, 12 h in a row or 40 h in a week\./],
  ['us-ca', /Double time starts after 12 h.*seventh day.*30-minute meal/],
  ['us-nv', /after 8 h in the 24 hours from starting work.*better-paid/],
  ['ca-on', /^Overtime starts after 44 h in a week\. Breaks are unpaid\.$/],
])('%s reads as a sentence', (ruleSet, expected) => {
  const f = createFormats({language: 'en', timeZone: 'UTC'});
  const t = i18n.getFixedT('en');
  const sentence = ruleSentences(t, f, DEFAULT_RULES, {ruleSet}).join(' ');
  expect(sentence.replace(/\s/g, ' ')).toMatch(expected);
});

test.each([
  ['en', 'Central'],
  ['en', 'houston'],
  ['en', 'United States'],
  ['en', 'usa central'],
  ['es', 'hora central'],
  ['es', 'Houston'],
  ['es', 'Estados Unidos'],
  ['es', 'EE. UU.'],
])('in %s, “%s” finds Chicago’s time zone near the top', (language, typed) => {
  const t = i18n.getFixedT(language);
  const wordsOf = zone => describeZone(zone, t, language).keywords;
  const found = search(zonesFrom('America/New_York'), typed, wordsOf);
  expect(found.slice(0, 5)).toContain('America/Chicago');
});
