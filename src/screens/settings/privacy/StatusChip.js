import {useTranslation} from 'react-i18next';
import Chip from '@components/badges/Chip';

const TONES = {pending: 'yellow', completed: 'green'};

export default function StatusChip({status}) {
  const {t} = useTranslation();
  return <Chip tone={TONES[status]} label={t(`privacy.status.${status}`)} />;
}
