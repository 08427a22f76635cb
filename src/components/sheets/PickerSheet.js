import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import Sheet from './Sheet';

function Wheels({onClose, title, mode, value, shortcut, onPick}) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useDevice();
  const {dark} = useTheme();
  const [draft, setDraft] = useState(value);
  const [isSpinning, setIsSpinning] = useState(false);
  const [isDone, setIsDone] = useState(false);

  function pick(picked) {
    onClose();
    onPick(picked);
  }

  // Android gives a wheel's value only once it has stopped, so Done waits for that.
  const finish = useEffectEvent(() => pick(draft));
  useEffect(() => {
    if (isDone && !isSpinning) finish();
  }, [isDone, isSpinning]);

  function onKeyDown(event) {
    if (event.key === 'Enter') {
      // Or the same key would press the field that gets the focus back.
      event.preventDefault();
      setIsDone(true);
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={title}
      scroll={false}
      footer={
        <ButtonRow>
          {shortcut ? (
            <Button
              kind="secondary"
              label={shortcut.label}
              onPress={() => pick(shortcut.value)}
            />
          ) : null}
          <Button
            label={t('common.done')}
            busy={isDone}
            onPress={() => setIsDone(true)}
          />
        </ButtonRow>
      }>
      <View onKeyDown={onKeyDown}>
        <DatePicker
          mode={mode}
          value={draft}
          onChange={setDraft}
          onSpin={setIsSpinning}
          locale={i18n.language}
          dark={dark}
          label={mode === 'date' ? t('common.pickDate') : t('common.pickTime')}
        />
      </View>
    </Sheet>
  );
}

/** The phone's date or time wheels. Nothing changes until Done. */
export default function PickerSheet({visible, ...props}) {
  return visible ? <Wheels {...props} /> : null;
}
