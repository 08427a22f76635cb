import {proposalFor} from '@punchwell/rules/corrections';
import {LIMITS} from '@punchwell/rules/limits';
import {lruMemoize} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import TextField from '@components/inputs/TextField';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import {useAskCorrectionMutation} from '@redux/endpoints/timesheets';
import {selectUserId} from '@redux/selectors';
import {selectEntry, selectPendingRequestFor} from '@redux/timesheetSelectors';
import {message, requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';
import SiteField, {useUsualSiteId} from '../times/SiteField';
import TimesEditor from '../times/TimesEditor';
import useTimes from '../times/useTimes';
import RequestActions from './RequestActions';
import RequestSummary from './RequestSummary';

const NOTHING_RECORDED = {clockIn: null, clockOut: null, breaks: []};
const NOTE = {
  note: requiredText(LIMITS.note, message('refusals.note_required')),
};

function CorrectionForm({entry: current, userId, date, note = ''}) {
  const {t} = useTranslation();
  const f = useFormats();
  const save = useSave();
  const [askCorrection] = useAskCorrectionMutation();
  // Measured against the entry as it was shown, a request holds only what the person changed.
  const [entry] = useState(current);
  // The same request sent again, after an answer that got lost, is not a second request.
  const [clientIdOf] = useState(() => lruMemoize(() => uuid.v4()));
  const siteId = useUsualSiteId(userId);
  const times = useTimes({
    entry,
    userId,
    date,
    mayStayOpen: () => entry?.clockOut === null,
  });

  async function send(values) {
    const body = {
      note: values.note,
      ...(entry ? {entryId: entry.id} : {siteId: values.siteId}),
      ...proposalFor(entry ?? NOTHING_RECORDED, times.read(values).times),
    };
    await save(
      askCorrection({...body, clientId: clientIdOf(JSON.stringify(body))}),
    );
    toast.success(t('timesheets.ask.sent'));
  }

  const purpose = entry ? 'correction' : 'missedShift';
  const isUncounted = entry && entry.standing !== 'counted';
  return (
    <FormScreen
      title={t(`timesheets.ask.${purpose}`)}
      subtitle={entry && f.fullDate(entry.workDate)}
      submitLabel={t('timesheets.ask.send')}
      initialValues={{...times.initialValues, siteId, note}}
      schema={times.schemaWith(NOTE)}
      onSubmit={send}>
      <Text color="secondary">
        {t(`timesheets.ask.${isUncounted ? 'uncounted' : purpose}Intro`)}
      </Text>
      <TimesEditor times={times} />
      {entry ? null : <SiteField />}
      <TextField
        name="note"
        multiline
        label={t('timesheets.ask.note')}
        placeholder={t('timesheets.ask.notePlaceholder')}
      />
    </FormScreen>
  );
}

export default function CorrectionRequestScreen({route}) {
  const {entryId, date, note} = route.params ?? {};
  const {t} = useTranslation();
  const userId = useSelector(selectUserId);
  const entry = useSelector(state => selectEntry(state, entryId));
  const pending = useSelector(state => selectPendingRequestFor(state, entry));
  // A missed clock-in takes a second request in. Any other must be withdrawn first.
  const [earlierId] = useState(pending?.kind !== 'clock_in' && pending?.id);

  return pending && pending.id === earlierId ? (
    <Screen title={t('timesheets.ask.correction')}>
      <Notice tone="yellow" text={t('refusals.request_pending')} />
      <Card>
        <RequestSummary withStatus request={pending} />
        <RequestActions request={pending} />
      </Card>
    </Screen>
  ) : (
    <CorrectionForm entry={entry} userId={userId} date={date} note={note} />
  );
}
