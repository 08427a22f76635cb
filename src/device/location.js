import {createLocation} from './fixSearch';
import {permissions} from './permissions';
import {listenForPositions} from './positionFeed';

export const location = createLocation({permissions, listenForPositions});
