import {pinProblem} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';

/** Has a new PIN typed twice, and hands it to `save`. Gives the props of its `prompt` and its `pad`. */
export default function useNewPin(save) {
  const {t} = useTranslation();
  const [first, setFirst] = useState(null);

  const {run, busy, error} = useAction(async pin => {
    if (first === null) {
      if (pinProblem(pin)) throw new Refusal(pinProblem(pin));
      return setFirst(pin);
    }
    try {
      if (pin !== first) throw new Refusal('pins_differ');
      await save(pin);
    } finally {
      setFirst(null);
    }
  });

  return {
    prompt: {
      title: t(first === null ? 'kiosk.pin.choose' : 'kiosk.pin.repeat'),
      text: first === null ? t('kiosk.pin.chooseText') : null,
      error,
    },
    pad: {onPin: run, busy},
  };
}
