import {SKIP_REASONS} from '@punchwell/rules/planning';
import {groupBy} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';
import Button from '@components/buttons/Button';
import Divider from '@components/layout/Divider';
import Sheet from '@components/sheets/Sheet';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import ShiftRow from '../ShiftRow';

// These leave no gap in the week, so they are only counted.
const ROUTINE = ['already_there', 'past'];

/** What a copy of `count` shifts left out, by reason. */
export default function SkippedSheet({count, skipped, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const groups = groupBy(skipped, ({reason}) => reason);
  const sections = SKIP_REASONS.filter(key => groups.has(key)).map(key => ({
    key,
    count: groups.get(key).length,
    data: ROUTINE.includes(key) ? [] : groups.get(key),
  }));

  return (
    <Sheet
      visible
      onClose={onClose}
      scroll={false}
      title={
        count > 0 ? t('schedule.copy.done', {count}) : t('schedule.copy.none')
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={({shiftId}) => shiftId}
        stickySectionHeadersEnabled={false}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text color="secondary">
            {t('schedule.copy.skipped', {count: skipped.length})}
          </Text>
        }
        renderSectionHeader={({section}) => (
          <SectionTitle
            title={t(`schedule.reason.${section.key}`)}
            detail={t('timesheets.amounts.shifts', {count: section.count})}
            style={styles.reason}
          />
        )}
        renderItem={({item}) => <ShiftRow shift={item} />}
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({space}) => ({
  list: {paddingHorizontal: space.gutter, paddingBottom: space.md},
  reason: {marginTop: space.md},
}));
