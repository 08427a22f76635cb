import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import {selectJobList} from '@redux/jobSelectors';
import {selectOrg} from '@redux/selectors';

// Each by its view in Team, where it stands once it is used.
const FEATURES = {
  jobs: {icon: 'briefcase-outline', label: 'jobs.start', form: ROUTES.JOB_FORM},
  kiosks: {icon: 'tablet', label: 'kiosks.add', form: ROUTES.KIOSK_FORM},
};

export function useUnusedFeatures() {
  const isUsed = {
    jobs: useSelector(selectJobList).length > 0,
    kiosks: useSelector(selectOrg)?.usesKiosks,
  };
  return Object.keys(FEATURES).filter(view => !isUsed[view]);
}

/** The way to the `features` that show nowhere else until the organisation uses them. */
export default function MoreFeaturesRow({features}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function start(view) {
    navigate(ROUTES.TEAM, {view});
    navigate(FEATURES[view].form);
  }

  return (
    <>
      <ListRow
        icon="shape-plus-outline"
        label={t('settings.moreFeatures')}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        visible={isOpen}
        title={t('settings.moreFeatures')}
        options={features.map(view => ({
          value: view,
          icon: FEATURES[view].icon,
          label: t(FEATURES[view].label),
          detail: t(`${view}.brief`),
        }))}
        onSelect={start}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
