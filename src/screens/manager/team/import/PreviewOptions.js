import {LANGUAGES} from '@punchwell/rules/limits';
import {IMPORT_FIELDS, hasNames} from '@punchwell/rules/peopleImport';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Notice from '@components/feedback/Notice';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {selectOpenSites} from '@redux/teamSelectors';
import {joinFacts} from '@utils/wording';

function Doubts({answer, onColumns}) {
  const {t} = useTranslation();
  const {isGuess, columns, people, unknownSites, unknownJobs} = answer;
  const lacksNames = !hasNames(columns) && people.length === 0;
  return (
    <>
      {isGuess || lacksNames ? (
        <Notice
          tone="yellow"
          text={t(lacksNames ? 'peopleImport.noNames' : 'peopleImport.guessed')}
          action={{label: t('peopleImport.columns.check'), onPress: onColumns}}
        />
      ) : null}
      {Object.entries({unknownSites, unknownJobs}).map(([key, names]) =>
        names.length > 0 ? (
          <Notice
            key={key}
            text={t(`peopleImport.${key}`, {names: names.join(', ')})}
          />
        ) : null,
      )}
    </>
  );
}

const LATER = 'later';

/** A row that says what is chosen, and opens the choices. */
function ChoiceRow({icon, label, detail, ...choice}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        {...choice}
        title={label}
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function SitesRow({sites, people, siteIds, onChange}) {
  const {t} = useTranslation();
  const chosen = sites.filter(({id}) => siteIds.includes(id));
  const count = people.filter(
    each => each.outcome === 'new' && each.siteIds.length === 0,
  ).length;
  const unchosen =
    count > 0
      ? t('peopleImport.sites.lacking', {count})
      : t('peopleImport.sites.asListed');
  return (
    <ChoiceRow
      multiple
      icon="map-marker-outline"
      label={t('peopleImport.sites.label')}
      detail={chosen.map(({name}) => name).join(', ') || unchosen}
      options={sites.map(({id, name}) => ({value: id, label: name}))}
      value={siteIds}
      onSelect={onChange}
    />
  );
}

function InvitationRow({count, invitation: {invite, locale}, onChange}) {
  const {t} = useTranslation();
  const options = [...LANGUAGES, LATER].map(value => ({
    value,
    label: t(`peopleImport.invite.${value}`),
  }));
  const value = invite ? locale : LATER;
  return (
    <ChoiceRow
      icon="email-outline"
      label={t('peopleImport.invite.label', {count})}
      detail={t(`peopleImport.invite.${value}`)}
      options={options}
      value={value}
      onSelect={chosen =>
        onChange(
          chosen === LATER ? {invite: false} : {invite: true, locale: chosen},
        )
      }
    />
  );
}

/** Above a preview's rows: how the list was read, where its people work, and when to invite them. */
export default function PreviewOptions({
  list,
  invitation,
  onInvitation,
  onSites,
  onColumns,
}) {
  const {t} = useTranslation();
  const sites = useSelector(selectOpenSites);
  const {answer, choices} = list;
  const {columns, people, sheet, sheets} = answer;
  const count = people.filter(
    ({outcome, email}) => outcome === 'new' && email,
  ).length;
  const used = IMPORT_FIELDS.filter(field => field in columns);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="view-column-outline"
          label={t('peopleImport.columns.title')}
          detail={joinFacts(
            sheets.length > 1 &&
              t('peopleImport.columns.sheetOf', {sheet, number: sheets.length}),
            used.map(field => t(`peopleImport.fields.${field}`)).join(', '),
          )}
          onPress={onColumns}
        />
        {sites.length > 0 ? (
          <SitesRow
            sites={sites}
            people={people}
            siteIds={choices.siteIds}
            onChange={onSites}
          />
        ) : null}
        {count > 0 ? (
          <InvitationRow
            count={count}
            invitation={invitation}
            onChange={onInvitation}
          />
        ) : null}
      </RowGroup>
      <Doubts answer={answer} onColumns={onColumns} />
    </>
  );
}
