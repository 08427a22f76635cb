import {useState} from 'react';
import Icon from '@components/icons/Icon';
import TickRow from './TickRow';

/** The head of a review card and its `summary`. A tap on the head shows the children. */
export default function FoldingGroup({summary, children, ...head}) {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      <TickRow
        {...head}
        chevron={false}
        right={
          <Icon
            name={unfolded ? 'chevron-up' : 'chevron-down'}
            color="placeholder"
          />
        }
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {summary}
      {unfolded ? children : null}
    </>
  );
}
