import {useState} from 'react';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import {selectSwitchChoices} from '@redux/switchSelectors';
import SideButton from '../home/SideButton';
import SwitchSheet from './SwitchSheet';

/** Switch, beside the clock button. Draws nothing for someone with one job and one site. */
export default function SwitchButton({entry, ...button}) {
  const now = useNow();
  const choices = useSelector(state => selectSwitchChoices(state, now));
  const [isOpen, setOpen] = useState(false);
  if (!choices) return null;

  return (
    <>
      <SideButton {...button} onPress={() => setOpen(true)} />
      {isOpen ? (
        <SwitchSheet
          entry={entry}
          choices={choices}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
