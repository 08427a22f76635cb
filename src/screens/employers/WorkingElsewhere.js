import {useTranslation} from 'react-i18next';
import {Provider, useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {useEmployers, usePage} from '@providers/RuntimeProvider';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {selectOrg} from '@redux/selectors';
import {toast} from '@utils/toast';

function Working({onSwitch}) {
  const {t} = useTranslation();
  const name = useSelector(selectOrg)?.name;
  return useSelector(selectCurrentEntry) ? (
    <Notice
      icon="clock-check-outline"
      text={t('employers.workingElsewhere', {name})}
      action={{label: t('employers.goThere'), onPress: onSwitch}}
    />
  ) : null;
}

/** Without this, "Clocked out" for one employer would hide a shift that is running for another. */
export default function WorkingElsewhere() {
  const {showing, listed, show} = useEmployers();
  const page = usePage();

  function switchTo(id) {
    // The other employer may have no screen at this address.
    page?.forgetAddress();
    show(id).catch(toast.error);
  }

  return listed
    .filter(({id}) => id !== showing.id)
    .map(({id, runtime}) => (
      <Provider key={id} store={runtime.store}>
        <Working onSwitch={() => switchTo(id)} />
      </Provider>
    ));
}
