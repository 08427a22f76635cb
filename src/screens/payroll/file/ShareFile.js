import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import {useDevice} from '@providers/RuntimeProvider';
import {
  useDownloadPeriodMutation,
  useLazyFileCheckQuery,
  useSaveFileSettingsMutation,
} from '@redux/endpoints/payroll';
import {selectOrg} from '@redux/selectors';
import {toast} from '@utils/toast';
import {formatName, formatOptions} from '../wording';
import ByHand from './ByHand';

/**
 * Shares a closed period's file. It stops only to ask for the format, the first time, for
 * whatever the file lacks, and to list what the file can't carry.
 */
export default function ShareFile({from}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const device = useDevice();
  const save = useSave();
  const usual = useSelector(state => selectOrg(state).payrollFormat);
  const [saveSettings] = useSaveFileSettingsMutation();
  const [checkFile] = useLazyFileCheckQuery();
  const [download, {reset}] = useDownloadPeriodMutation();
  const [choosing, setChoosing] = useState(false);
  const [leftOut, setLeftOut] = useState(null);

  async function share(format) {
    const file = await download({from, format}).unwrap().finally(reset);
    if (await device.share.file(file)) toast.success(t('payroll.file.shared'));
  }

  async function checkAndShare(format) {
    if (format !== usual) await save(saveSettings({format}));
    const {missing, byHand} = await checkFile({from, format}).unwrap();
    if (missing.length > 0) navigate(ROUTES.PAYROLL_FILE, {from, format});
    else if (byHand.length > 0) setLeftOut({format, byHand});
    else await share(format);
  }

  const {run, busy, error} = useAction((step, format) => step(format));
  const onlyNegatives = leftOut?.byHand.every(({minutes}) => minutes < 0);

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="tray-arrow-up"
        label={
          usual
            ? t('payroll.file.shareAs', {format: formatName(t, usual)})
            : t('payroll.file.share')
        }
        busy={busy}
        onPress={() => (usual ? run(checkAndShare, usual) : setChoosing(true))}
      />
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('payroll.file.which')}
        options={formatOptions(t)}
        onSelect={format => run(checkAndShare, format)}
      />
      {leftOut ? (
        <ConfirmSheet
          visible
          onClose={() => setLeftOut(null)}
          icon="tray-arrow-up"
          title={t('payroll.byHand.before')}
          text={t(`payroll.byHand.${onlyNegatives ? 'negativeText' : 'text'}`, {
            format: formatName(t, leftOut.format),
          })}
          confirmLabel={t('payroll.byHand.confirm')}
          // Not awaited, so that this closes first: iOS can't close a sheet under the share sheet.
          onConfirm={() => void run(share, leftOut.format)}>
          <ByHand totals={leftOut.byHand} />
        </ConfirmSheet>
      ) : null}
    </>
  );
}
