import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import {useDevice} from '@providers/RuntimeProvider';
import {
  useDownloadCsvMutation,
  useOutstandingQuery,
} from '@redux/endpoints/timesheets';
import {selectMyEntries} from '@redux/punchSelectors';
import {selectOrg, selectUsers} from '@redux/selectors';
import {datedWithin} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import {unsettledIn} from './cautionWording';

/** What there is to say about exporting `wanted`, `{from, to, userId}`, and the means to do it. */
export default function useExport(wanted, layout) {
  const {t} = useTranslation();
  const f = useFormats();
  const device = useDevice();
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[wanted.userId]);
  const unsent = useSelector(selectMyEntries)
    .filter(datedWithin(wanted))
    .filter(entry => entry.waiting && (!person || person.id === entry.userId));
  const outstanding = useOutstandingQuery(wanted);
  const [download, {reset}] = useDownloadCsvMutation();

  const cautionsFor = counts =>
    counts ? unsettledIn(t, counts, unsent.length) : [];

  return {
    outstanding,
    cautions: cautionsFor(outstanding.currentData),

    /** Asks the server again, since the screen may have been open for a while. */
    needsCaution: async () =>
      cautionsFor(await outstanding.refetch().unwrap()).length > 0,

    async share() {
      const file = await download({...wanted, layout})
        .unwrap()
        .finally(reset);
      const kind = t(`timesheets.export.layouts.${layout}.file`);
      const name = [
        person ? f.name(person) : org.name,
        kind,
        wanted.from,
        wanted.to,
      ].join('_');
      if (await device.share.file({...file, name: `${name}.csv`})) {
        toast.success(t('timesheets.export.done'));
      }
    },
  };
}
