import Button from '@components/buttons/Button';
import useSwitchEmployer from '@hooks/useSwitchEmployer';

/** For screens with no way to Settings, so that trouble with one employer never blocks another. */
export default function SwitchEmployerButton({style}) {
  const button = useSwitchEmployer();
  return button && <Button kind="link" {...button} style={style} />;
}
