import {useEffect} from 'react';
import {usePage} from '@providers/RuntimeProvider';

/** While there is `unsaved` work in a browser, a reload asks first, and updates and other tabs wait. */
export default function useHoldPage(unsaved) {
  const page = usePage();
  useEffect(() => (unsaved ? page?.hold() : undefined), [page, unsaved]);
}
