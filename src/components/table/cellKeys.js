// For a table whose cells hold controls of their own. Only a browser sends keys, so this reads its page.

const controlsIn = element => [
  ...(element?.querySelectorAll('button:enabled') ?? []),
];

/** The control that an arrow leads to from `control`, among the rows that are drawn. */
function neighbour(body, control, key) {
  const row = control.closest('[role=row]');
  const step = key === 'ArrowDown' || key === 'ArrowRight' ? 1 : -1;
  if (key === 'ArrowLeft' || key === 'ArrowRight') {
    const controls = controlsIn(row);
    return controls[controls.indexOf(control) + step];
  }
  const rows = [...body.querySelectorAll('[role=row]')];
  const column = [...row.children].findIndex(cell => cell.contains(control));
  const next = rows[rows.indexOf(row) + step];
  return controlsIn(next?.children[column])[0] ?? controlsIn(next)[0];
}

/** The arrows move between cells, so that Tab can leave for what follows `exit`, or what is before the rows. */
export function moveAmongCells(event, exit) {
  const {currentTarget: body, target, key, shiftKey} = event;
  if (target === body || !body.contains(target)) return;
  if (key === 'Tab') {
    (shiftKey ? body : exit).focus({preventScroll: true});
  } else if (key?.startsWith('Arrow')) {
    event.preventDefault();
    neighbour(body, target, key)?.focus();
  }
}
