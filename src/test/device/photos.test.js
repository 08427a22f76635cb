import {mockDisk} from './support/phoneDisk';
import {nativeError, startPhone} from './support/startPhone';

function setUp(os = 'ios') {
  startPhone(os);
  return {disk: mockDisk(), ...require('../../device/photos')};
}

test('a kept photo leaves the cache and is found again by name', async () => {
  const {disk, photos} = setUp();
  expect(await photos.names()).toEqual([]);
  const kept = await photos.keep(disk.put('Caches/a.jpg', 'first'), 'one');
  await photos.keep(disk.put('Caches/b.JPEG'), 'two');

  expect(disk.files()).toEqual([
    'Documents/selfies/one.jpg',
    'Documents/selfies/two.jpg',
  ]);
  expect(disk.read(kept.uri)).toBe('first');
  expect(await photos.find('one')).toEqual(kept);
  expect(await photos.find('three')).toBeNull();
  expect(await photos.names()).toEqual(['one', 'two']);
});

test("kept photos stay out of iCloud, by a call that Android doesn't have", async () => {
  for (const os of ['ios', 'android']) {
    const {disk, photos} = setUp(os);
    await photos.keep(disk.put('Caches/a.jpg'), 'one');
    expect(disk.library.ios.excludeFromBackupKey.mock.calls).toEqual(
      os === 'ios' ? [[`${disk.root}/Documents/selfies`]] : [],
    );
  }
});

test('a name cannot lead out of the folder', async () => {
  const {disk, photos} = setUp();
  await photos.keep(disk.put('Caches/a.jpg'), '../ana/1');
  expect(disk.files()).toEqual(['Documents/selfies/..%2Fana%2F1.jpg']);
  expect(await photos.names()).toEqual(['../ana/1']);
  expect(disk.read((await photos.find('../ana/1')).uri)).toBe('photo');
});

test('keeping again replaces a photo, but never loses it', async () => {
  const {disk, photos} = setUp();
  await photos.keep(disk.put('Caches/a.jpg', 'old'), 'one');
  const taken = disk.put('Caches/b.jpg', 'new');
  const kept = await photos.keep(taken, 'one');
  await photos.keep(kept, 'one');
  await expect(photos.keep(taken, 'one')).rejects.toThrow();
  expect(disk.read(kept.uri)).toBe('new');
});

test('removing fails only if the photo is still there', async () => {
  const {disk, photos} = setUp();
  const photo = disk.put('Caches/a.jpg');
  disk.library.fs.unlink.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
  await expect(photos.remove(photo)).rejects.toThrow('EUNSPECIFIED');
  await photos.remove(photo);
  await photos.remove(photo);
  await photos.remove({uri: 'data:image/jpeg;base64,AAAA'});
  expect(disk.files()).toEqual([]);
});

test("clearing the cache removes both platforms' leftovers and nothing else", async () => {
  const {disk, photos} = setUp();
  const others = ['Caches/app.punchwell/Cache.db', 'Documents/selfies/one.jpg'];
  [
    ...others,
    'Caches/ckcap42.jpg',
    'Caches/0b1c.JPEG',
    'Caches/app.punchwell/com.tesla.react-native-camera-kit/A1.jpg',
  ].forEach(name => disk.put(name));
  await photos.clearCache();
  expect(disk.files()).toEqual(others);
});

describe('a photo from the server', () => {
  const ADDRESS = 'https://clock.example.com/me/face';
  const load = () =>
    setUp().photos.fromServer(ADDRESS, {Authorization: 'Bearer t'});
  let fetch;

  beforeEach(() => {
    fetch = jest.spyOn(global, 'fetch');
    global.FileReader = class {
      async readAsDataURL(blob) {
        this.result = `data:${blob.type};base64,${btoa(await blob.text())}`;
        this.onload();
      }
    };
  });
  afterEach(() => {
    fetch.mockRestore();
    jest.useRealTimers();
  });

  test('is held in memory', async () => {
    fetch.mockResolvedValue(
      new Response('face', {
        headers: {
          'Content-Type': 'image/jpeg',
          'Server-Time': '2027-06-09T14:00:00.000Z',
        },
      }),
    );
    expect(await load()).toEqual({uri: 'data:image/jpeg;base64,ZmFjZQ=='});
    expect(fetch.mock.calls).toMatchObject([
      [ADDRESS, {headers: {Authorization: 'Bearer t'}}],
    ]);
  });

  test.each([
    [
      'not_found',
      async () =>
        new Response('{"code":"not_found","details":{}}', {status: 404}),
    ],
    [
      'server_error',
      async () => new Response('<h1>Bad Gateway</h1>', {status: 502}),
    ],
    ['offline', async () => new Response('<h1>Join our Wi-Fi</h1>')],
    ['offline', () => Promise.reject(new TypeError('Network request failed'))],
  ])('can fail as %s', async (code, answer) => {
    fetch.mockImplementation(answer);
    await expect(load()).rejects.toMatchObject({code});
  });

  test('is given up after ten seconds', async () => {
    jest.useFakeTimers();
    fetch.mockImplementation(
      (_, {signal}) =>
        new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const outcome = load().catch(error => error);
    await jest.advanceTimersByTimeAsync(10_000);
    expect((await outcome).code).toBe('timeout');
  });
});
