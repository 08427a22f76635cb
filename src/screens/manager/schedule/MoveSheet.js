import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import Notice from '@components/feedback/Notice';
import SelectField from '@components/inputs/SelectField';
import FormSheet from '@components/sheets/FormSheet';
import useFewNames from '@hooks/useFewNames';
import useForm from '@hooks/useForm';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import useSiteOptions from '@hooks/useSiteOptions';
import {useMoveShiftsMutation} from '@redux/endpoints/schedule';
import {selectShiftsToCome} from '@redux/planSelectors';
import {selectUsers} from '@redux/selectors';
import {requiredChoice} from '@utils/schemas';
import {toast} from '@utils/toast';

const SCHEMA = object({siteId: requiredChoice()});

/** Moves the shifts to come at `move.fromSiteId`, all or those of `move.userId`, to another site. */
export default function MoveSheet({move, onClose}) {
  const {t} = useTranslation();
  const now = useNow();
  const save = useSave();
  const namesOf = useFewNames();
  const [moveShifts] = useMoveShiftsMutation();
  const users = useSelector(selectUsers);
  const shifts = useSelector(state => selectShiftsToCome(state, now)).filter(
    ({siteId, userId}) =>
      siteId === move.fromSiteId && [undefined, userId].includes(move.userId),
  );
  const options = useSiteOptions().filter(
    ({value}) => value !== move.fromSiteId,
  );
  const barredFrom = siteId =>
    shifts.filter(({userId}) => !users[userId].siteIds.includes(siteId));
  const [initialValues] = useState(() => {
    const likely =
      options.length === 1
        ? options[0]
        : options.find(({value}) => barredFrom(value).length === 0);
    return {siteId: likely?.value ?? null};
  });
  const form = useForm({
    initialValues,
    schema: SCHEMA,
    async onSubmit({siteId}) {
      await save(moveShifts({...move, siteId}));
      toast.success(t('schedule.fix.moved', {count: shifts.length}));
      onClose();
    },
  });
  const barred = form.values.siteId ? barredFrom(form.values.siteId) : [];

  return (
    <FormSheet
      form={form}
      title={t('schedule.fix.moveTitle', {count: shifts.length})}
      confirmLabel={t('schedule.fix.moveConfirm')}
      onClose={onClose}>
      <SelectField
        name="siteId"
        label={t('schedule.fix.moveTo')}
        options={options}
        emptyText={t('schedule.noSite')}
      />
      {barred.length > 0 ? (
        <Notice
          tone="yellow"
          text={t('schedule.fix.barred', {names: namesOf(barred)})}
        />
      ) : null}
    </FormSheet>
  );
}
