import {useTranslation} from 'react-i18next';
import {FlatList, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useNow from '@hooks/useNow';
import {listRows} from './listRows';
import PersonTile from './PersonTile';

const LEAST_TILE_WIDTH = 300;
const LEAST_ROW_HEIGHT = 100;

/** People's names as large tiles, in as many columns as the tablet has room for. */
export default function PeopleGrid({people, onChoose, empty}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const {bottom} = useSafeAreaInsets();
  const {width, height, fontScale} = useWindowDimensions();
  const tileWidth = LEAST_TILE_WIDTH * Math.max(1, Math.min(fontScale, 1.25));
  const columns = Math.max(1, Math.floor(width / tileWidth));
  const cell = [styles.cell, {width: `${100 / columns}%`}];

  const renderRow = ({item}) =>
    item.heading ? (
      <Text
        variant="section"
        color="secondary"
        role="heading"
        aria-level={2}
        style={styles.heading}>
        {t(`kiosk.list.${item.heading}`)}
      </Text>
    ) : (
      <View style={styles.row}>
        {item.people.map(person => (
          <View key={person.id} style={cell}>
            <PersonTile person={person} now={now} onChoose={onChoose} />
          </View>
        ))}
      </View>
    );

  return (
    <FlatList
      tabIndex={0}
      data={listRows(people, {now, columns})}
      renderItem={renderRow}
      initialNumToRender={Math.ceil(height / LEAST_ROW_HEIGHT)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={empty}
      contentContainerStyle={[styles.content, {paddingBottom: bottom + 24}]}
    />
  );
}

const useStyles = makeStyles(({space}) => ({
  content: {flexGrow: 1, paddingHorizontal: space.xl - 6, paddingTop: space.md},
  heading: {
    paddingHorizontal: 6,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  row: {flexDirection: 'row'},
  cell: {padding: 6},
}));
