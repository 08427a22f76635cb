import {createApi} from '@reduxjs/toolkit/query/react';
import {recordsReceived} from './slices/records';

async function baseQuery(call, {dispatch, extra}, {stores} = {}) {
  try {
    const data = await extra.api.request(call);
    if (stores) {
      dispatch(recordsReceived({[stores]: data[stores] ?? [data]}));
    }
    return {data};
  } catch (error) {
    return {error};
  }
}

/**
 * The screens' server calls; each file in endpoints/ adds its own. With
 * `extraOptions: {stores: kind}`, the answer (one row, or `{[kind]: rows}`) joins the records.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Makes the call that changes the record that `id` names, or adds one. */
export const saveIn =
  path =>
  ({id, ...body}) =>
    id
      ? {method: 'PATCH', path: `${path}/${id}`, body}
      : {method: 'POST', path, body};

/** When a call that changes something was last answered. */
export const selectLastSavedAt = ({server}) =>
  Math.max(
    0,
    ...Object.values(server.mutations).map(
      call => call.fulfilledTimeStamp ?? 0,
    ),
  );
