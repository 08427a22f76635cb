import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import SwitchField from './SwitchField';

/** The switch that excuses `whom`, a `person` or `everyone`, from turning their head. */
export default function HeadTurnField({whom}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <SwitchField
      name="headTurn"
      label={t('face.turn.label')}
      hint={t(`face.turn.${whom}.${values.headTurn ? 'on' : 'off'}`)}
    />
  );
}
