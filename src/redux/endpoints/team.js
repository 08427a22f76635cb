import {saveIn, serverApi} from '../serverApi';

const IMPORT_TIMEOUT_MS = 120_000;

function importForm({columns, ...fields}) {
  const pairs = Object.entries(columns ?? {}).map(pair => pair.join('='));
  const form = new FormData();
  for (const [name, value] of Object.entries({...fields, columns: pairs})) {
    const part = name === 'file' ? value : String(value ?? '');
    if (part) form.append(name, part);
  }
  return form;
}

export const {
  useImportPeopleMutation,
  useSavePersonMutation,
  useSaveSiteMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    savePerson: build.mutation({
      query: saveIn('/people'),
      extraOptions: {stores: 'users'},
    }),
    importPeople: build.mutation({
      query: fields => ({
        method: 'POST',
        path: '/people/import',
        form: importForm(fields),
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
    }),
    saveSite: build.mutation({
      query: saveIn('/sites'),
      extraOptions: {stores: 'sites'},
    }),
  }),
});
