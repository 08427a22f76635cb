import {selectLanguage} from '@redux/selectors';
import {languageFollowed} from '@redux/slices/preferences';
import {watch} from '@redux/watch';
import i18n from '@translations/i18n';
import {createHolder} from '@utils/holder';
import {createRuntime} from '../runtime';
import {createTime} from '../time';
import {createCheckIns} from './checkIns';
import {createList} from './list';
import {kioskDevice} from './pairing';
import {createPosition} from './position';
import {createKioskPunches} from './punches';
import {createKioskSession} from './session';
import {createVisits} from './visits';

/** The door speaks each person's language during their turn, and otherwise the one that it was paired in. */
function createDoorLanguage({store}, own, after) {
  function speak(language = own) {
    store.dispatch(languageFollowed(language));
    // A visit has a store of its own, and may have changed this.
    if (i18n.language !== language) i18n.changeLanguage(language);
  }
  return {
    speak,
    async load() {
      await after;
      speak();
      watch(store, selectLanguage, chosen => i18n.changeLanguage(chosen));
    },
  };
}

/** The runtime of a paired tablet. docs/kiosk.md describes it. */
export const createDoor = ({device, pairing: {url, language}}, after) =>
  createRuntime({
    device: kioskDevice(device, url),
    apiUrl: url,
    makers: {
      session: createKioskSession,
      language: parts => createDoorLanguage(parts, language, after),
      time: createTime,
      list: createList,
      position: createPosition,
      punches: createKioskPunches,
      sync: createCheckIns,
      visits: parts => createVisits(parts, url),
    },
  });

/** The screens and a background task share one door, since two would each send the same queues. */
export const holdDoor = createHolder(createDoor);
