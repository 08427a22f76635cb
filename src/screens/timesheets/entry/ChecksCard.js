import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import useFormats from '@hooks/useFormats';
import {selectSites} from '@redux/selectors';
import {selectPartAfter} from '@redux/switchSelectors';
import {joinFacts} from '@utils/wording';

const FACE_TONES = {
  pass: 'green',
  fail: 'coral',
  missing: 'coral',
  unsent: 'yellow',
};
const PLACES = {
  true: {result: 'onSite', tone: 'green'},
  false: {result: 'offSite', tone: 'coral'},
};
const SOURCE_ICONS = {phone: 'cellphone', browser: 'web', kiosk: 'tablet'};
const NO_PLACE = {result: 'noPosition', tone: 'slate'};

function faceOutcome({onPhoneOnly, faceResult, flags}) {
  if (onPhoneOnly && !faceResult) {
    return 'unsent';
  }
  return flags.includes('face_missing') ? 'missing' : (faceResult ?? 'none');
}

function PlaceRow({label, onSite, distanceM}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {result, tone} = PLACES[onSite] ?? NO_PLACE;
  return (
    <ListRow
      icon="map-marker-outline"
      tone={tone}
      label={t(`timesheets.checks.${result}`)}
      detail={joinFacts(
        label,
        distanceM != null &&
          t('timesheets.checks.distance', {distance: f.distance(distanceM)}),
      )}
    />
  );
}

export default function ChecksCard({entry}) {
  const {t} = useTranslation();
  const f = useFormats();
  const site = useSelector(state => selectSites(state)[entry.siteId]);
  const next = useSelector(state => selectPartAfter(state, entry));
  const face = faceOutcome(entry);
  const settled = entry.flags.filter(flag => !entry.openFlags.includes(flag));

  return (
    <RowGroup title={t('timesheets.checks.title')}>
      <ListRow
        icon="office-building-outline"
        tone="blue"
        label={site?.name ?? t('timesheets.noSite')}
        detail={t('timesheets.site')}
      />
      <ListRow
        icon="face-recognition"
        tone={FACE_TONES[face] ?? 'slate'}
        label={t(`timesheets.checks.faces.${face}`)}
        detail={joinFacts(
          t(
            entry.continuesId
              ? 'jobs.parts.faceChecked'
              : 'timesheets.checks.face',
          ),
          entry.faceScore != null &&
            // Rounded down, so that a near miss doesn't read as the pass mark.
            t('timesheets.checks.score', {
              score: f.number(Math.floor(entry.faceScore * 100 + 1e-6) / 100),
            }),
        )}
      />
      <PlaceRow
        label={t(
          entry.continuesId ? 'jobs.parts.switch' : 'timesheets.clockIn',
        )}
        onSite={entry.inOnSite}
        distanceM={entry.inDistanceM}
      />
      {entry.clockOut && !entry.waiting && !next ? (
        <PlaceRow
          label={t('timesheets.clockOut')}
          onSite={entry.outOnSite}
          distanceM={entry.outDistanceM}
        />
      ) : null}
      {entry.source ? (
        <ListRow
          icon={SOURCE_ICONS[entry.source]}
          tone="slate"
          label={t(`timesheets.checks.sources.${entry.source}`)}
          detail={t('timesheets.checks.source')}
        />
      ) : null}
      {settled.map(flag => (
        <ListRow
          key={flag}
          icon="flag-outline"
          tone="slate"
          label={t(`timesheets.flags.${flag}.title`)}
          detail={t('timesheets.checks.reviewed')}
        />
      ))}
    </RowGroup>
  );
}
