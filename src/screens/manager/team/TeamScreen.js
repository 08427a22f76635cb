import {useTranslation} from 'react-i18next';
import Segmented from '@components/controls/Segmented';
import NothingOpen from '@components/feedback/NothingOpen';
import Screen from '@components/layout/Screen';
import {DETAIL} from '@constants/layout';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import {useServices} from '@providers/RuntimeProvider';
import useJobsView from './jobs/useJobsView';
import useKiosksView from './kiosks/useKiosksView';
import usePeopleView from './people/usePeopleView';
import useSitesView from './sites/useSitesView';

export default function TeamScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sync} = useServices();
  const jobs = useJobsView();
  const kiosks = useKiosksView({isChosen: route.params?.view === 'kiosks'});
  const views = {
    people: usePeopleView(),
    sites: useSitesView(),
    ...(jobs && {jobs}),
    ...(kiosks && {kiosks}),
  };
  const chosen = views[route.params?.view] ? route.params.view : 'people';
  const {add, search, heading, list, table, aside} = views[chosen];
  const qrCode = {
    icon: 'qrcode',
    label: t('invitations.open'),
    onPress: () => navigation.navigate(ROUTES.INVITATIONS),
  };
  const importList = {
    icon: 'file-upload-outline',
    label: t('peopleImport.title'),
    onPress: () => navigation.navigate(ROUTES.IMPORT_PEOPLE),
  };

  return (
    <Screen
      // Each list opens at its top.
      key={chosen}
      title={t('common.tabs.team')}
      actions={chosen === 'people' ? [qrCode, importList, add] : [add]}
      onRefresh={views[chosen].refresh ?? sync.now}
      contentStyle={styles.rows}
      list={list}
      table={table}
      aside={table ? null : (aside ?? <NothingOpen />)}
      asideShare={DETAIL.share}
      top={
        <>
          <Segmented
            label={t('common.tabs.team')}
            value={chosen}
            onChange={view => navigation.setParams({view})}
            options={Object.keys(views).map(value => ({
              value,
              label: t(`team.${value}.title`),
            }))}
          />
          {search}
        </>
      }>
      {heading}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({rows: {gap: space.sm}}));
