import {isUninvited} from '@punchwell/rules/mail';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Cautions from '@components/feedback/Cautions';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useFewNames from '@hooks/useFewNames';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import useTrouble from '@hooks/useTrouble';
import {
  useDiscardDraftsMutation,
  usePublishDraftsMutation,
} from '@redux/endpoints/schedule';
import {selectUsers} from '@redux/selectors';
import {toast} from '@utils/toast';
import {joinFacts} from '@utils/wording';

/** What both sheets say about their drafts, and the way to send `count` of them to the server. */
function useDrafts({week: {from, to}, scope, whose}, count, mutate) {
  const {t} = useTranslation();
  const f = useFormats();
  const save = useSave();
  return {
    which: joinFacts(f.dateRange(from, to), whose),
    async send(doneKey) {
      const done = await save(mutate({from, to, ...scope, count}));
      // Another manager may have been first, and done the opposite.
      if (done === 0) toast.info(t('schedule.noDrafts'));
      else toast.success(t(doneKey, {count: done}));
    },
  };
}

/** Of a week's `drafts`, those that are `ready` can be worked. */
export function PublishSheet({drafts, ready, onClose, ...about}) {
  const {t} = useTranslation();
  const now = useNow();
  const troubleWith = useTrouble();
  const users = useSelector(selectUsers);
  const namesOf = useFewNames(5);
  const count = ready.length;
  const {which, send} = useDrafts(about, count, usePublishDraftsMutation()[0]);
  const people = new Set(ready.map(({userId}) => userId)).size;
  const cautions = Object.entries({
    held: drafts.length - count,
    unassigned: ready.filter(troubleWith).length,
    over: ready.filter(({end}) => end <= now).length,
  })
    .filter(([, number]) => number > 0)
    .map(([key, number]) => t(`schedule.publish.${key}`, {count: number}));
  const unmailed = {
    noEmail: ({email}) => !email,
    uninvited: person => person.email && isUninvited(person),
  };
  for (const [key, isSo] of Object.entries(unmailed)) {
    const theirs = ready.filter(({userId}) => isSo(users[userId]));
    if (theirs.length === 0) continue;
    cautions.push(t(`schedule.publish.${key}`, {names: namesOf(theirs)}));
  }

  return (
    <ConfirmSheet
      visible
      icon="calendar-check-outline"
      title={t('schedule.publish.title', {count})}
      text={`${which}\n${t('schedule.publish.text', {count: people})}`}
      confirmLabel={t('schedule.publish.confirm')}
      onConfirm={() => send('schedule.publish.done')}
      onClose={onClose}>
      <Cautions lines={cautions} />
    </ConfirmSheet>
  );
}

export function DiscardSheet({drafts: {length: count}, onClose, ...about}) {
  const {t} = useTranslation();
  const {which, send} = useDrafts(about, count, useDiscardDraftsMutation()[0]);

  return (
    <ConfirmSheet
      visible
      danger
      icon="trash-can-outline"
      title={t('schedule.discard.title', {count})}
      text={`${which}\n${t('schedule.discard.text')}`}
      confirmLabel={t('schedule.discard.confirm')}
      onConfirm={() => send('schedule.discard.done')}
      onClose={onClose}
    />
  );
}
