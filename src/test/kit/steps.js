import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {eventually} from '../support/world';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export const gone = text =>
  eventually(() => expect(screen.queryAllByText(text).length).toBe(0));
