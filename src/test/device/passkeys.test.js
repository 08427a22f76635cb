import {nativeError, startPhone} from './support/startPhone';

const OPTIONS = {challenge: 'Y2hhbGxlbmdl', rpId: 'clock.example.com'};
const CREDENTIAL = {
  id: 'aWQ',
  rawId: 'aWQ',
  type: 'public-key',
  response: {clientDataJSON: 'e30'},
};

function setUp(os, answer) {
  const {Platform} = startPhone(os, {Passkey: {create: answer, get: answer}});
  return {Platform, ...require('../../device/passkeys')};
}

describe.each(['create', 'get'])('%s', action => {
  test.each([
    ['ios', CREDENTIAL],
    ['android', JSON.stringify(CREDENTIAL)],
  ])('gives the credential that %s made', async (os, result) => {
    const answer = jest.fn().mockResolvedValue(result);
    expect(await setUp(os, answer).passkeys[action](OPTIONS)).toEqual(
      CREDENTIAL,
    );
    expect(JSON.parse(answer.mock.calls[0][0])).toMatchObject(OPTIONS);
  });

  test('gives null when the person cancels', async () => {
    const {passkeys} = setUp(
      'ios',
      jest.fn().mockRejectedValue(nativeError('UserCancelled')),
    );
    expect(await passkeys[action](OPTIONS)).toBeNull();
  });

  test.each([
    'NoCredentials',
    'BadConfiguration',
    'RequestFailed',
    'TimedOut',
    undefined,
  ])('fails with one code on %s', async code => {
    const {passkeys} = setUp(
      'android',
      jest.fn().mockRejectedValue(nativeError(code)),
    );
    await expect(passkeys[action](OPTIONS)).rejects.toMatchObject({
      code: 'passkey_failed',
    });
  });
});

test('passkeys need Android 9', () => {
  const {passkeys, Platform} = setUp('android');
  expect(passkeys.supported()).toBe(true);
  Platform.Version = 27;
  expect(passkeys.supported()).toBe(false);
});
