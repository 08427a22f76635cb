import {useEffect} from 'react';
import {announce} from '@utils/announce';

/** Has a screen reader speak a text when it appears and whenever it changes. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
