import {useTranslation} from 'react-i18next';
import Chip from '@components/badges/Chip';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {WAITING} from '@redux/slices/punches';
import {errorText} from '@utils/errors';
import {PUNCH_LOOKS} from '../home/punchLooks';

/** Unsent punches with their times. With `onDiscard`, one that was stopped says why and can be dropped. */
export default function PunchList({punches, onDiscard}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  return (
    <RowGroup>
      {punches.map(punch => (
        <ListRow
          key={punch.clientId}
          {...PUNCH_LOOKS[punch.kind]}
          label={t(`clock.punch.${punch.kind}`)}
          detail={`${f.day(punch.at)}, ${f.time(punch.at)}`}
          style={styles.row}>
          {onDiscard && punch.status !== WAITING ? (
            <>
              <Chip
                tone="coral"
                label={t(`clock.waiting.${punch.status}`)}
                style={styles.chip}
              />
              <Text variant="caption">{errorText(punch.error)}</Text>
              <Button
                kind="dangerLink"
                label={t('clock.discard.action')}
                onPress={() => onDiscard(punch)}
                style={styles.discard}
              />
            </>
          ) : null}
        </ListRow>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {alignItems: 'flex-start'},
  chip: {marginVertical: space.xs},
  discard: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginBottom: -space.sm,
  },
}));
