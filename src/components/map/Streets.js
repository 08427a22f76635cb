import {useState} from 'react';
import {StyleSheet} from 'react-native';
import useFewNames from '@hooks/useFewNames';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import Mark, {marksOf} from './Mark';
import {viewAround, viewAt} from './projection';

// Marks are drawn this far past each edge, to be there when the map is dragged.
const MARGIN = 100;

/** The marks on a street map of `size` that is `showing` a place, or else all the `sites` and `people`. */
export function marksInSight({sites, people}, showing, size) {
  if (people.length === 0) return [];
  const view = showing?.latSpan
    ? viewAt(showing, size)
    : viewAround([...sites, ...people], size);
  const isWithin = (at, length) => at > -MARGIN && at < length + MARGIN;
  const inSight = people.filter(person => {
    const {x, y} = view.pointOf(person);
    return isWithin(x, size.width) && isWithin(y, size.height);
  });
  return marksOf(inSight, view);
}

/** The phone's street map. A tap on a mark says who it is, and zooming in parts a crowd. */
export default function Streets({size, sites, people = [], ...props}) {
  const {Map: StreetMap} = useDevice();
  const {colors, dark} = useTheme();
  const namesOf = useFewNames();
  const [showing, setShowing] = useState(null);

  const marks = marksInSight({sites, people}, showing, size).map(
    ({id, lat, lng, name, color, count, warning, members}) => ({
      // Google's map keeps its picture of a mark, so one that looks different is a new one.
      key: [id, color, count, warning].join(),
      lat,
      lng,
      title:
        count === 1 ? name : namesOf(members.map(each => ({userId: each.id}))),
      detail: warning,
      picture: <Mark {...{name, color, count, warning}} />,
    }),
  );

  return (
    <StreetMap
      {...props}
      {...{sites, people, marks, dark}}
      colors={{stroke: colors.brandText, fill: colors.siteArea}}
      onView={setShowing}
      style={StyleSheet.absoluteFill}
    />
  );
}
