import {useReducer} from 'react';
import uuid from 'react-native-uuid';

const newId = () => uuid.v4();

/**
 * `[clientId, renew]`. A form sends it with every try, so that the server saves once however many
 * answers are lost. A form that goes on to another record renews it.
 */
export default function useClientId() {
  return useReducer(newId, null, newId);
}
