import {isDue} from '@punchwell/rules/kiosks';
import {groupBy} from '@punchwell/rules/totals';

const GROUPS = ['due', 'working', 'others'];

function groupOf(person, now) {
  if (person.state !== 'out') return 'working';
  return isDue(person, now) ? 'due' : 'others';
}

/** The list, as rows that are each a `heading` or up to `columns` `people`. Those who are due come first. */
export function listRows(people, {now, columns}) {
  const groups = groupBy(people, person => groupOf(person, now));
  const needsHeadings = groups.size > 1 || !groups.has('others');
  return GROUPS.filter(group => groups.has(group)).flatMap(group => {
    const members = groups.get(group);
    const rows = needsHeadings ? [{key: group, heading: group}] : [];
    for (let i = 0; i < members.length; i += columns) {
      rows.push({key: `${group}${i}`, people: members.slice(i, i + columns)});
    }
    return rows;
  });
}
