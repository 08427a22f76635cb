import {useTranslation} from 'react-i18next';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import RequestActions from './RequestActions';
import RequestDetails from './RequestDetails';
import {requestTitle} from './requestLooks';

export default function RequestSheet({request, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  return request ? (
    <Sheet visible onClose={onClose} title={requestTitle(t, request)}>
      <Text variant="section">{f.fullDate(request.workDate)}</Text>
      <RequestDetails withStatus request={request} />
      <RequestActions request={request} onDone={onClose} />
    </Sheet>
  ) : null;
}
