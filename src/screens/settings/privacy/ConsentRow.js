import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import Sheet from '@components/sheets/Sheet';
import ConsentPoints from '@components/text/ConsentPoints';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';

/** Opens the words that a person last agreed to. */
export default function ConsentRow({me, consent}) {
  const {t} = useTranslation();
  const f = useFormats();
  const [open, setOpen] = useState(false);
  const title = t('privacy.consent.title');
  return (
    <>
      <ListRow
        icon="file-check-outline"
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {consent ? (
          <Text variant="note" color="secondary">
            {t('privacy.consent.given', {
              version: consent.version,
              time: f.dateTime(consent.at),
            })}
          </Text>
        ) : null}
        <ConsentPoints version={consent?.version ?? (me.faceLearns ? 2 : 1)} />
      </Sheet>
    </>
  );
}
