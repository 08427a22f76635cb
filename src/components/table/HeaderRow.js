import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Cell from './Cell';

function Heading({column, order, onSort}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = column.heading ?? (
    <Text
      variant="chip"
      color={order ? 'text' : 'secondary'}
      numberOfLines={2}
      style={[styles.title, column.figure && styles.right]}>
      {column.title}
    </Text>
  );
  return (
    <Cell column={column} role="columnheader" aria-sort={order}>
      {column.sortBy ? (
        <Touchable
          aria-label={t('common.table.sortBy', {column: column.title})}
          onPress={() => onSort(column)}
          style={[styles.sorter, column.figure && styles.reversed]}>
          {title}
          {order ? (
            <Icon
              name={order === 'ascending' ? 'arrow-up' : 'arrow-down'}
              size={14}
              color="brandText"
            />
          ) : null}
        </Touchable>
      ) : (
        title
      )}
    </Cell>
  );
}

export default function HeaderRow({columns, sort, onSort}) {
  const styles = useStyles();
  const order = sort?.descending ? 'descending' : 'ascending';
  return (
    <View role="row" aria-rowindex={1} style={styles.row}>
      {columns.map(column => (
        <Heading
          key={column.key}
          column={column}
          order={sort?.key === column.key ? order : undefined}
          onSort={onSort}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  row: {flexDirection: 'row', minHeight: space.touch},
  title: {flexShrink: 1},
  right: {textAlign: 'right'},
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    minHeight: space.touch,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    outlineOffset: -3,
  },
  reversed: {flexDirection: 'row-reverse', paddingLeft: 0},
}));
