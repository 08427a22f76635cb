import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import {useDevice} from '@providers/RuntimeProvider';
import {
  useDownloadCsvMutation,
  useOutstandingQuery,
  usePastExportsQuery,
  useRememberExportMutation,
} from '@redux/endpoints/timesheets';
import {selectMyEntries} from '@redux/punchSelectors';
import {selectOrg, selectUsers} from '@redux/selectors';
import {datedWithin} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import {repeatsIn, unsettledIn} from './cautionWording';

/**
 * What there is to say about exporting `wanted`, `{from, to, userId}`, and the means to do it.
 * The server remembers an export that is `forPayroll`.
 */
export default function useExport(wanted, layout, forPayroll) {
  const {t} = useTranslation();
  const f = useFormats();
  const device = useDevice();
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[wanted.userId]);
  const unsent = useSelector(selectMyEntries)
    .filter(datedWithin(wanted))
    .filter(entry => entry.waiting && (!person || person.id === entry.userId));
  // As a tab the screen stays open for days, so it asks again whenever it comes into view.
  const skip = !useIsFocused();
  const outstanding = useOutstandingQuery(wanted, {skip});
  const past = usePastExportsQuery(undefined, {skip: skip || !forPayroll});
  const [download, {reset}] = useDownloadCsvMutation();
  const [remember, remembering] = useRememberExportMutation();

  // A file that was never handed on mustn't replace the export that payroll has.
  async function finish(file) {
    const {error} = forPayroll ? await remember(file) : {};
    if (!error) {
      toast.success(t('timesheets.export.done'));
    }
  }

  const cautionsFor = (counts, earlier = []) => ({
    unsettled: counts ? unsettledIn(t, counts, unsent.length) : [],
    repeats: counts ? repeatsIn(t, f, {org, wanted, earlier}) : [],
  });

  return {
    outstanding,
    past,
    cautions: cautionsFor(outstanding.currentData, past.data),

    /** Set while the server hasn't heard of a file that was handed on. */
    retryRemembering:
      remembering.isError && (() => finish(remembering.originalArgs)),

    /** Asks the server again, since the screen may have been open for a while. */
    async needsCaution() {
      const answers = await Promise.all(
        [outstanding, ...(forPayroll ? [past] : [])].map(query =>
          query.refetch().unwrap(),
        ),
      );
      return Object.values(cautionsFor(...answers)).flat().length > 0;
    },

    async share() {
      const {text, revision} = await download({...wanted, layout})
        .unwrap()
        .finally(reset);
      const kind = t(`timesheets.export.layouts.${layout}.file`);
      const name = [
        person ? f.name(person) : org.name,
        kind,
        wanted.from,
        wanted.to,
      ].join('_');
      if (
        await device.share.file({name: `${name}.csv`, type: 'text/csv', text})
      ) {
        await finish({...wanted, revision});
      }
    },
  };
}
