import {addDays, msBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {instantsAt} from '@punchwell/rules/localTime';
import {Refusal} from '@punchwell/rules/refusal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {object} from 'yup';
import TextField from '@components/inputs/TextField';
import TimeField from '@components/inputs/TimeField';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {WAITING} from '@redux/slices/punches';
import {selectLikelyStart} from '@redux/trySelectors';
import SiteField from '@screens/timesheets/times/SiteField';
import {optionalText} from '@utils/schemas';
import {toast} from '@utils/toast';

const SCHEMA = object({note: optionalText(LIMITS.note)});

/** The moment nearest to `offered` at which the clocks show `time`, which may be across midnight. */
function instantNear(offered, time, f) {
  if (time === f.timeOf(offered)) return offered;
  const away = instant => Math.abs(msBetween(instant, offered));
  return [-1, 0, 1]
    .flatMap(days =>
      instantsAt(addDays(f.dateOf(offered), days), time, f.timeZone),
    )
    .sort((a, b) => away(a) - away(b))[0];
}

/**
 * Starts a provisional shift. With `lateStart`, the `{startAt, tries}` of a shift that has begun,
 * it asks for that to start earlier.
 */
export default function AskManagerSheet({lateStart, onAsked, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const store = useStore();
  const {punches, time} = useServices();
  const running = useSelector(selectCurrentEntry);
  const [offered] = useState(() =>
    lateStart
      ? {...lateStart, siteId: running?.siteId}
      : selectLikelyStart(store.getState(), time.now()),
  );

  const form = useForm({
    initialValues: {
      clockIn: f.timeOf(offered.startAt),
      siteId: offered.siteId,
      note: '',
    },
    schema: SCHEMA,
    async onSubmit({clockIn, siteId, note}) {
      const startAt = instantNear(offered.startAt, clockIn, f);
      if (startAt !== offered.startAt && startAt > time.now()) {
        throw new Refusal('time_in_future', {field: 'clockIn'});
      }
      const {status} = await punches.askManager({
        ...offered,
        startAt,
        siteId,
        note,
      });
      toast.info(status === WAITING ? t('ask.saved') : t('ask.sent'));
      await onAsked?.();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('ask.title')}
      confirmLabel={t('ask.send')}
      onClose={onClose}>
      <Text color="secondary">
        {lateStart ? t('ask.earlierText') : t('ask.text')}
      </Text>
      <TimeField name="clockIn" label={t('ask.start')} />
      {lateStart ? null : <SiteField />}
      <TextField
        name="note"
        multiline
        label={t('ask.note')}
        placeholder={t('ask.placeholder')}
      />
    </FormSheet>
  );
}
