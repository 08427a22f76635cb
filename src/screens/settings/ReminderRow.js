import {REMINDER_LEADS_MIN} from '@punchwell/rules/limits';
import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ListRow from '@components/cards/ListRow';
import useBoxStyles from '@components/inputs/useBoxStyles';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import {useUpdateMeMutation} from '@redux/endpoints/account';
import {toast} from '@utils/toast';

export default function ReminderRow({leadMin}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  const [draft, setDraft] = useState(null);
  const [updateMe] = useUpdateMeMutation();

  async function save() {
    await updateMe({reminderLeadMin: draft}).unwrap();
    toast.success(t('settings.reminder.saved', {minutes: draft}));
  }

  return (
    <>
      <ListRow
        icon="bell-outline"
        label={t('settings.reminder.title')}
        detail={t('settings.reminder.lead', {minutes: leadMin})}
        onPress={() => setDraft(leadMin)}
      />
      <ConfirmSheet
        visible={draft !== null}
        onClose={() => setDraft(null)}
        icon="bell-outline"
        title={t('settings.reminder.title')}
        text={t('settings.reminder.question')}
        confirmLabel={t('common.save')}
        onConfirm={save}>
        <View style={[box.box, styles.box]}>
          <Picker
            accessibilityLabel={t('settings.reminder.question')}
            mode="dropdown"
            selectedValue={draft}
            onValueChange={minutes => setDraft(Number(minutes))}
            dropdownIconColor={colors.text}
            style={styles.picker}
            itemStyle={styles.item}>
            {REMINDER_LEADS_MIN.map(minutes => (
              <Picker.Item
                key={minutes}
                value={minutes}
                label={t('settings.reminder.lead', {minutes})}
              />
            ))}
          </Picker>
        </View>
      </ConfirmSheet>
    </>
  );
}

const useStyles = makeStyles(({colors, fonts, space, type}) => ({
  box: {paddingHorizontal: space.sm},
  picker: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: space.touch,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  item: {
    height: 150,
    fontFamily: fonts.medium,
    fontSize: 18,
    color: colors.text,
  },
}));
