import {mockDisk} from './support/phoneDisk';
import {nativeError, startPhone} from './support/startPhone';

const LIMIT = 200 * 1024;
const never = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A phone whose resizer makes files of these sizes, in turn. */
function setUp(sizes = [90_000]) {
  const resize = jest.fn(async () => {
    const turn = resize.mock.calls.length;
    return disk.put(`Caches/resized${turn}.JPEG`, 'x'.repeat(sizes[turn - 1]));
  });
  startPhone('android', {ImageResizer: {createResizedImage: resize}});
  const disk = mockDisk();
  const {takeSelfie} = require('../../device/takeSelfie');
  const capture = jest.fn(async () => disk.put('Caches/ckcap1.jpg'));
  async function take() {
    const outcome = takeSelfie(capture).catch(error => error);
    await jest.runAllTimersAsync();
    return outcome;
  }
  return {disk, resize, capture, take};
}

test('a selfie is an upright JPEG without metadata, and the original is gone', async () => {
  const {disk, resize, take} = setUp();
  const {uri} = await take();
  expect(disk.read(uri)).toHaveLength(90_000);
  expect(disk.files()).toEqual(['Caches/resized1.JPEG']);
  const [rotation, outputPath, keepMeta] = [0, null, false];
  expect(resize.mock.calls).toEqual([
    [
      expect.any(String),
      640,
      640,
      'JPEG',
      80,
      'contain',
      true,
      rotation,
      outputPath,
      keepMeta,
    ],
  ]);
});

test('it shrinks from the original until the file is within 200 KB', async () => {
  const {disk, resize, take} = setUp([400_000, LIMIT + 1, LIMIT]);
  expect(disk.read((await take()).uri)).toHaveLength(LIMIT);
  const sources = resize.mock.calls.map(([uri]) => uri.split('/').pop());
  expect(sources).toEqual(Array(3).fill('ckcap1.jpg'));
  expect(disk.files()).toEqual(['Caches/resized3.JPEG']);
});

test('a capture that never settles is tried once more', async () => {
  const {disk, capture, take} = setUp();
  capture.mockImplementationOnce(never);
  expect(disk.read((await take()).uri)).toHaveLength(90_000);
});

test('a photo that arrives after it was given up on is deleted', async () => {
  const {disk, capture, take} = setUp();
  capture.mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, 60_000));
    return disk.put('Caches/late.jpg');
  });
  await take();
  expect(disk.files()).toEqual(['Caches/resized1.JPEG']);
});

test.each([
  [
    'the camera never answers',
    ({capture}) => capture.mockImplementation(never),
  ],
  [
    'Android fails',
    ({capture}) => capture.mockRejectedValue(nativeError('E_CAPTURE_FAILED')),
  ],
  [
    'iOS fails',
    ({capture}) => capture.mockRejectedValue(nativeError('capture_error')),
  ],
  ['the resizer never answers', ({resize}) => resize.mockImplementation(never)],
  [
    'the resizer fails',
    ({resize}) => resize.mockRejectedValue(nativeError('EUNSPECIFIED')),
  ],
  ['no size is small enough', () => {}],
])('when %s, it fails and leaves no face on disk', async (_, arrange) => {
  const phone = setUp(Array(4).fill(LIMIT + 1));
  arrange(phone);
  expect((await phone.take()).code).toBe('camera_failed');
  expect(phone.disk.files()).toEqual([]);
});
