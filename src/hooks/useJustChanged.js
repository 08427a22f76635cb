import {useEffect, useState} from 'react';

/** True for `ms` after a value changes: while buttons have moved or changed meaning, a tap is a slip. */
export default function useJustChanged(value, ms) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled !== value;
}
