import PersonCell from './PersonCell';

/** The first column of a table whose rows are people. */
export const personColumn = (t, f) => ({
  key: 'person',
  title: t('common.table.person'),
  width: 180,
  grow: 6,
  sortBy: f.name,
  cell: person => <PersonCell user={person} />,
});
