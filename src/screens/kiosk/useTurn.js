import {SECOND_MS} from '@punchwell/rules/calendar';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useSelector} from 'react-redux';
import useScreenReader from '@hooks/useScreenReader';
import {useServices} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';
import {toast} from '@utils/toast';
import useIdle from './useIdle';

const IDLE_MS = 30 * SECOND_MS;
// These have something to read.
const READING_STEPS = ['visit', 'enrol'];
const READING_IDLE_MS = 60 * SECOND_MS;
// Moving through a screen by ear makes no touch that the app can see.
const SCREEN_READER_PATIENCE = 4;

/**
 * Whose `turn` it is at the door, and at which step; null for the list. A turn ends when it is
 * left alone, on Back, and when the app is put away, and nothing of its person stays.
 */
export default function useTurn() {
  const {t} = useTranslation();
  const {language, visits} = useServices();
  const foreground = useSelector(selectForeground);
  const patience = useScreenReader() ? SCREEN_READER_PATIENCE : 1;
  const [{key, turn}, setShown] = useState({key: 0, turn: null});
  const latestKey = useRef(0);
  const isListUsed = useRef(false);

  function show(next) {
    const nextKey = ++latestKey.current;
    isListUsed.current = false;
    Keyboard.dismiss();
    setShown({key: nextKey, turn: next});
  }

  function leave() {
    toast.hide();
    visits.end();
    language.speak();
    show(null);
  }

  /** A step that was left meanwhile goes nowhere, but whoever left it is told if their punch failed. */
  function go(next) {
    if (key === latestKey.current) show({userId: turn.userId, ...next});
    else if (next.wasSent) toast.error(t('kiosk.missed.title'));
  }

  function begin(first, locale) {
    if (key !== latestKey.current) return;
    toast.hide();
    if (locale) language.speak(locale);
    show(first);
  }

  const watched = useIdle({
    ms:
      patience *
      (READING_STEPS.includes(turn?.step) ? READING_IDLE_MS : IDLE_MS),
    subject: key,
    onWarning: () => turn && toast.info(t('kiosk.stillThere')),
    // The list forgets a search, how far it was scrolled, and a change of language.
    onIdle: () => (turn || isListUsed.current) && leave(),
  });
  const activity = Object.fromEntries(
    Object.entries(watched).map(([name, note]) => [
      name,
      () => {
        isListUsed.current = true;
        note();
      },
    ]),
  );

  const leaveTurn = useEffectEvent(() => turn && leave());
  useEffect(() => {
    if (!foreground) leaveTurn();
  }, [foreground]);

  // A visit's own stack listens later, and so hears first. On the list, Back does nothing.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      leaveTurn();
      return true;
    });
    return () => listener.remove();
  }, []);

  // For a kiosk that is ended in the middle of a turn.
  useEffect(
    () => () => {
      visits.end();
      language.speak();
    },
    [visits, language],
  );

  return {turn, key, begin, go, leave, activity};
}
