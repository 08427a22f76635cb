import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import Divider from '@components/layout/Divider';
import makeStyles from '@hooks/makeStyles';
import {search} from '@utils/search';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

const MOST_WITHOUT_SEARCH = 8;

function Options({
  onClose,
  title,
  subtitle,
  options,
  value,
  multiple,
  onSelect,
  emptyText,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchable = options.length > MOST_WITHOUT_SEARCH;

  function renderOption({item: {value: own, ...row}}) {
    if (multiple) {
      const checked = value.includes(own);
      const toggled = checked
        ? value.filter(each => each !== own)
        : [...value, own];
      return (
        <OptionRow
          {...row}
          role="checkbox"
          checked={checked}
          onPress={() => onSelect(toggled)}
        />
      );
    }
    const choose = () => {
      onClose();
      onSelect(own);
    };
    return value === undefined ? (
      <ListRow {...row} chevron={false} onPress={choose} />
    ) : (
      <OptionRow {...row} checked={own === value} onPress={choose} />
    );
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      scroll={false}
      tall={searchable}
      footer={
        multiple && <Button label={t('common.done')} onPress={onClose} />
      }>
      {searchable ? (
        <View style={styles.search}>
          <SearchField value={query} onChange={setQuery} />
        </View>
      ) : null}
      <FlatList
        data={search(
          options,
          query,
          ({label, detail = '', keywords = detail}) => `${label} ${keywords}`,
        )}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            picture="search"
            title={
              query
                ? t('common.noMatches')
                : (emptyText ?? t('common.noOptions'))
            }
          />
        }
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

/** A choice of one option or several, searchable when they are many. Without `value`, a menu. */
export default function OptionsSheet({visible, ...props}) {
  return visible ? <Options {...props} /> : null;
}

const useStyles = makeStyles(({space}) => ({
  search: {paddingHorizontal: space.gutter, paddingVertical: space.xs},
  list: {paddingHorizontal: space.gutter, paddingBottom: space.md},
}));
