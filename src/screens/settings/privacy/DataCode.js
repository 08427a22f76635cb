import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {useDataCodeMutation} from '@redux/endpoints/kioskTablet';
import {selectMe} from '@redux/selectors';
import {toast} from '@utils/toast';

const addressOf = url => url.replace(/^https:\/\/|\?.*$/g, '');

/** The code with which someone who has no email address opens their data on another device. */
export function DataCodeCard({dataCode: {code, expiresAt, url}}) {
  const {t} = useTranslation();
  const f = useFormats();
  return (
    <Card outlined title={t('kiosk.copy.writeDown')}>
      <Text variant="code" center>
        {code}
      </Text>
      <Text variant="strong" center>
        {addressOf(url)}
      </Text>
      <Text variant="note" color="secondary">
        {t('kiosk.copy.codeText', {date: f.date(expiresAt)})}
      </Text>
    </Card>
  );
}

/** A kiosk saves no file and opens no page, so it says where to find the copy and the notice. */
export function CopyElsewhereRow() {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const hasEmail = Boolean(useSelector(selectMe)?.email);
  const [fetchCode, {data: dataCode}] = useDataCodeMutation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('kiosk.copy.title');

  const open = useAction(async () => {
    try {
      if (!hasEmail && !dataCode) await fetchCode().unwrap();
      setIsOpen(true);
    } catch (error) {
      toast.error(error);
    }
  });

  return (
    <>
      <ListRow
        icon="download-outline"
        label={title}
        detail={t('kiosk.copy.detail')}
        aria-busy={open.busy}
        onPress={() => open.run()}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {dataCode ? (
          <DataCodeCard dataCode={dataCode} />
        ) : (
          <Text>
            {t('kiosk.copy.byEmail', {
              address: addressOf(privacy.dataPageUrl()),
            })}
          </Text>
        )}
      </Sheet>
    </>
  );
}

export function NoticeElsewhereRow() {
  const {t} = useTranslation();
  const {privacy} = useServices();
  return (
    <ListRow
      icon="text-box-outline"
      label={t('privacy.notice')}
      detail={addressOf(privacy.noticeUrl())}
    />
  );
}
