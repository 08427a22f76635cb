import {useSelector} from 'react-redux';
import {selectSiteList} from '@redux/teamSelectors';

/** The sites that a form offers. A retired one is among them only if the record already has it. */
export default function useSiteOptions(presentId) {
  return useSelector(selectSiteList)
    .filter(({id, retired}) => !retired || id === presentId)
    .map(({id, name}) => ({value: id, label: name}));
}
