import {PIN_LENGTH} from '@punchwell/rules/kiosks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, ref, string} from 'yup';
import ListRow from '@components/cards/ListRow';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import useForm from '@hooks/useForm';
import usePinState from '@hooks/usePinState';
import {useChangePinMutation} from '@redux/endpoints/kioskTablet';
import {message} from '@utils/schemas';
import {toast} from '@utils/toast';

const DIFFERS = message('kiosks.pin.own.differs');

const SCHEMA = object({
  pin: string().required(message('refusals.pin_invalid')),
  again: string()
    .required(DIFFERS)
    .oneOf([ref('pin')], DIFFERS),
});

const DIGITS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: PIN_LENGTH,
};

function PinSheet({onClose}) {
  const {t} = useTranslation();
  const [changePin] = useChangePinMutation();
  const form = useForm({
    initialValues: {pin: '', again: ''},
    schema: SCHEMA,
    async onSubmit({pin}) {
      await changePin(pin).unwrap();
      onClose();
      toast.success(t('kiosks.pin.own.saved'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('kiosks.pin.title')}
      confirmLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        name="pin"
        label={t('kiosks.pin.own.label')}
        hint={t('kiosks.pin.own.hint')}
        {...DIGITS}
      />
      <TextField name="again" label={t('kiosks.pin.own.again')} {...DIGITS} />
    </FormSheet>
  );
}

/** Someone who can sign in sets their own kiosk PIN, with no manager. */
export default function PinRow({me}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="dialpad"
        label={t('kiosks.pin.title')}
        detail={usePinState(me)}
        onPress={() => setOpen(true)}
      />
      {open ? <PinSheet onClose={() => setOpen(false)} /> : null}
    </>
  );
}
