import {screen, userEvent} from '@testing-library/react-native';
import {noteLostSpan} from '../../../server/features/restore/lostSpans';
import {setUpWorld} from '../support';
import {at} from '../support/time';

const world = setUpWorld();

const TITLE = 'A backup was restored';

test.each([
  ['manager', /^Edits, approvals/],
  ['supervisor', /^Edits, approvals/],
  ['bookkeeper', /^Edits, approvals/],
  ['employee', /^If you sent a request/],
])(
  'the %s is told what span is gone, until they dismiss it',
  async (role, advice) => {
    const {manager, site} = await world.createTeam();
    const person = await world.addPerson(manager, {role, siteIds: [site.id]});
    const span = {from: at(8, '02:00'), to: at(9, '08:30')};
    await world.ctx.write(manager.orgId, w => noteLostSpan(w, span));
    await world.renderApp({as: person});

    expect(await screen.findByText(advice)).toBeOnTheScreen();
    expect(
      screen.getByText(/8.Jun, 2:00.AM and 9.Jun, 8:30.AM/),
    ).toBeOnTheScreen();
    await userEvent.press(screen.getByLabelText(`Dismiss: ${TITLE}`));
    expect(screen.queryByText(TITLE)).toBeNull();
  },
);
