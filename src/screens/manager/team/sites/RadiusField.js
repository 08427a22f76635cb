import {LIMITS} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import NumberField from '@components/inputs/NumberField';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import {inUnit, unitFor} from '@utils/distance';
import {parseNumber} from '@utils/schemas';

/** The form's `radiusM`, which is in metres, shown and typed in the phone's own unit. */
export default function RadiusField() {
  const {t} = useTranslation();
  const unit = unitFor(useFormats().country);
  const {ref, value, error, setValue} = useFormField({name: 'radiusM'});
  const [typed, setTyped] = useState({});
  const range = {
    min: inUnit(LIMITS.radiusM.min, unit),
    max: inUnit(LIMITS.radiusM.max, unit),
  };

  function type(text) {
    const length = parseNumber(text, {integer: true});
    const radiusM = Number.isFinite(length)
      ? Math.round(length * unit.metres)
      : text;
    setTyped({text, radiusM});
    setValue(radiusM);
  }

  return (
    <NumberField
      ref={ref}
      integer
      unit={unit.name}
      label={t('team.site.radius')}
      hint={t('team.site.radiusHint', {...range, unit: unit.name})}
      error={error && t('common.form.range', range)}
      value={typed.radiusM === value ? typed.text : String(inUnit(value, unit))}
      onChange={type}
    />
  );
}
