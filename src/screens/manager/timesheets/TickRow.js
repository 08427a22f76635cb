import Touchable from '@components/buttons/Touchable';
import ListRow from '@components/cards/ListRow';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import makeStyles from '@hooks/makeStyles';

/** The head of a review card: whose it is, `what` and `more` about it and, given `onTick`, a tick box. */
export default function TickRow({name, what, more, ticked, onTick, ...row}) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      {onTick ? (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={`${name}, ${what}`}
          onPress={() => onTick(!ticked)}
          style={styles.tick}>
          <Icon
            name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={ticked ? 'brandText' : 'border'}
          />
        </Touchable>
      ) : null}
      <ListRow
        label={name}
        detail={[what, more].filter(Boolean).join('\n')}
        style={styles.texts}
        {...row}
      />
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {gap: 0},
  tick: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: space.touch,
    marginLeft: -space.md,
  },
  texts: {flex: 1, minHeight: space.touch, paddingVertical: 0},
}));
