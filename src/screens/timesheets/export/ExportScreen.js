import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Cautions from '@components/feedback/Cautions';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import useCan from '@hooks/useCan';
import usePeople from '@hooks/usePeople';
import useToday from '@hooks/useToday';
import {selectOrg} from '@redux/selectors';
import {errorText} from '@utils/errors';
import {periodsAround} from './periods';
import RangeFields from './RangeFields';
import useExport from './useExport';

const LAYOUTS = ['totals', 'entries', 'audit'];

function AllClear({count}) {
  const {t} = useTranslation();
  return count > 0 ? (
    <Notice tone="green" text={t('timesheets.export.ready', {count})} />
  ) : (
    <Notice text={t('timesheets.export.nothing')} />
  );
}

export default function ExportScreen({navigation, route}) {
  const {from, to, userId: firstUserId = null} = route.params ?? {};
  const {t} = useTranslation();
  const styles = useStyles();
  const reviews = useCan('review');
  const seesOthers = useCan('seeHours');
  const periods = periodsAround(useSelector(selectOrg), useToday());
  const {options} = usePeople();
  const [range, setRange] = useState(from ? {from, to} : periods.lastWeek);
  const [userId, setUserId] = useState(firstUserId);
  const [layout, setLayout] = useState(firstUserId ? 'entries' : 'totals');
  const [asking, setAsking] = useState(false);

  const {outstanding, cautions, needsCaution, share} = useExport(
    {...range, userId},
    layout,
  );
  const exporting = useAction(async ({cautioned} = {}) =>
    !cautioned && (await needsCaution()) ? setAsking(true) : share(),
  );

  const {currentData: counts, error, isFetching} = outstanding;
  const rangeError = !isFetching && error?.details?.field && errorText(error);
  const canReview =
    reviews && counts?.flagged + counts?.corrections + counts?.leave > 0;
  const review = () =>
    navigation.navigate(
      ROUTES.TABS,
      {screen: ROUTES.TEAM_TIMESHEETS, params: {view: 'review', userId}},
      {pop: true},
    );

  return (
    <Screen
      plain
      contentStyle={styles.fields}
      title={t('timesheets.export.title')}
      offlineText={t('common.form.offline')}
      footer={
        <>
          <ErrorNotice error={exporting.error} />
          <Button
            icon="tray-arrow-up"
            label={t('timesheets.export.share')}
            busy={exporting.busy}
            disabled={Boolean(rangeError)}
            onPress={exporting.run}
          />
        </>
      }>
      <RangeFields
        periods={periods}
        range={range}
        error={rangeError}
        onChange={setRange}
      />
      {seesOthers ? (
        <SelectField
          label={t('timesheets.export.people')}
          options={[{value: null, label: t('timesheets.everyone')}, ...options]}
          value={userId}
          onChange={setUserId}
        />
      ) : null}
      <SegmentedField
        label={t('timesheets.export.layout')}
        hint={t(`timesheets.export.layouts.${layout}.hint`)}
        options={LAYOUTS.map(value => ({
          value,
          label: t(`timesheets.export.layouts.${value}.name`),
        }))}
        value={layout}
        onChange={setLayout}
      />
      {counts && cautions.length === 0 ? (
        <AllClear count={counts.entries} />
      ) : null}
      <Cautions
        title={t('timesheets.export.notFinal')}
        lines={cautions}
        action={
          canReview && {label: t('timesheets.export.review'), onPress: review}
        }
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon="tray-arrow-up"
        title={t('timesheets.export.confirmTitle')}
        confirmLabel={t('timesheets.export.confirm')}
        // Not awaited, so that this closes first: iOS can't close a sheet under the share sheet.
        onConfirm={() => void exporting.run({cautioned: true})}>
        <Cautions title={t('timesheets.export.notFinal')} lines={cautions} />
      </ConfirmSheet>
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({fields: {gap: space.lg}}));
