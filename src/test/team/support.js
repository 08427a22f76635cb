import {screen} from '@testing-library/react-native';
import {View} from 'react-native';

export {fill, gone, press, see} from '../kit/steps';

/** Stands where the phone's street map would, holding the props that it was given. */
export const StreetMap = props => <View testID="streets" given={props} />;

export const streetMap = () => screen.getByTestId('streets').props.given;
