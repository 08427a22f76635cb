import {Buffer} from 'node:buffer';

export const PLATFORMS = ['ios', 'android'];

const fingerprintsOf = ({ANDROID_CERT_SHA256 = ''}) =>
  ANDROID_CERT_SHA256.toUpperCase().split(/[ ,]+/).filter(Boolean);

/** A phone uses passkeys only for an app that this server vouches for. A browser needs no such word. */
export function passkeysWorkOn(settings, platform) {
  const works = {
    web: true,
    ios: Boolean(settings.IOS_APP_ID),
    android: fingerprintsOf(settings).length > 0,
  };
  return platform ? works[platform] : works.ios || works.android;
}

const androidOrigin = fingerprint =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** The domain that passkeys belong to, and the origins that may use them. */
export function relyingParty(settings) {
  const {hostname, origin} = new URL(settings.PUBLIC_URL);
  const ofAndroid = fingerprintsOf(settings).map(androidOrigin);
  // iOS names the domain without the server's port.
  return {id: hostname, origins: [origin, `https://${hostname}`, ...ofAndroid]};
}

export const appleAssociation = ({IOS_APP_ID}) => ({
  webcredentials: {apps: IOS_APP_ID ? [IOS_APP_ID] : []},
});

export const androidAssetLinks = settings =>
  passkeysWorkOn(settings, 'android')
    ? [
        {
          relation: [
            'delegate_permission/common.get_login_creds',
            'delegate_permission/common.handle_all_urls',
          ],
          target: {
            namespace: 'android_app',
            package_name: settings.ANDROID_PACKAGE,
            sha256_cert_fingerprints: fingerprintsOf(settings),
          },
        },
      ]
    : [];
