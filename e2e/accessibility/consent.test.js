import {test} from 'node:test';
import {samplePhoto} from '../../dev/face/samples.js';
import {form} from '../../dev/world/http.js';
import {createKeyboard} from '../desk/keyboard.js';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

test('the offer of the new consent, and its text', async () => {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  const photo = await samplePhoto('A1');
  await employee.api.put('/me/face', form({consentVersion: 1, photo}));
  const phone = await world.openPhone({as: employee});
  await phone.see('Read the new consent');
  await phone.checkAccessibility();
  await phone.tap('Read the new consent');
  await phone.see('No, thanks');
  // The focus goes to the sheet, and not to its backdrop.
  await createKeyboard(phone.page).isOn(/No, thanks/);
  await phone.checkAccessibility();
});
