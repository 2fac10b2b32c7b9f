import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api, setCredentials } from '../src/services/api';
import { userStorage } from '../src/services/device/storage';
import { saveDownload, shareDownload } from '../src/services/device/saveFile';
import { CACHE_BUDGET, clearFileCache, forgetFile, openFile } from '../src/services/fileCache';
import { exists, readFile, writeFile } from './support/disk';
import { ON_IOS } from './support/show';

const NAME = '見積書（髙橋様）①.pdf';
const download = jest.spyOn(File, 'downloadFileAsync');
const signLink = jest.spyOn(api, 'get').mockImplementation(async (path) => ({ url: `/files?for=${path}` }));
const sharedName = () => decodeURIComponent(shareAsync.mock.lastCall[0].split('/').at(-1));
setCredentials({ token: 'abc' });

test('an export is fetched with the session and shared under its own name', async () => {
  await shareDownload({ path: '/reports/export', params: { year: 2025, roomId: undefined }, name: NAME });
  expect(download.mock.lastCall[0]).toBe('https://server.test/reports/export?year=2025');
  expect(download.mock.lastCall[2].headers.Authorization).toBe('Bearer abc');
  expect(sharedName()).toBe(NAME);
});

test('a name cannot leave the folder or upset the file system', async () => {
  await shareDownload({ file: { uri: writeFile('a', 'pdf') }, name: '../見積[再] 100%.pdf' });
  expect(sharedName()).toBe('_見積_再_ 100%.pdf');
  expect(readFile(shareAsync.mock.lastCall[0])).toBe('pdf');
});

test('saving opens the share sheet on iOS, and asks for a folder on Android', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const source = { file: { uri: writeFile('a', 'pdf') }, name: NAME };

  expect(await saveDownload(source)).toBe(!ON_IOS);
  expect(readFile(ON_IOS ? shareAsync.mock.lastCall[0] : new File(folder, NAME).uri)).toBe('pdf');
  pick.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));
  expect(await saveDownload(source)).toBe(false);
});

describe('the file cache', () => {
  afterEach(() => clearFileCache('u1'));

  test('downloads a file once, and again after it is forgotten', async () => {
    const { uri } = await openFile('u1', 'd1', '/d1');
    expect(await openFile('u1', 'd1', '/d1')).toMatchObject({ uri });
    expect(signLink).toHaveBeenCalledTimes(1);
    await forgetFile('u1', 'd1');
    expect(exists(uri)).toBe(false);
    await openFile('u1', 'd1', '/d1');
    expect(readFile(uri)).toContain('/files?for=/d1');
  });

  test.each([
    ['a recall', () => forgetFile('u1', 'd1')],
    ['signing out', () => clearFileCache('u1')],
  ])('loses the copy that was shared too, on %s', async (when, erase) => {
    await shareDownload({ file: await openFile('u1', 'd1', '/d1'), name: NAME });
    const [copy] = shareAsync.mock.lastCall;
    await forgetFile('u1', 'never-opened');
    expect(exists(copy)).toBe(true);
    await erase();
    expect(exists(copy)).toBe(false);
  });

  test('keeps nothing of a download that failed, and reports its status', async () => {
    download.mockImplementationOnce(async (url, partial) => {
      partial.write('half');
      throw new Error(`Unable to download a file: response has status${ON_IOS ? '' : ':'} 404`);
    });
    await expect(openFile('u1', 'd1', '/d1')).rejects.toMatchObject({ status: 404 });
    expect(new Directory(Paths.cache, 'files', 'u1').list()).toEqual([]);
  });

  test('drops what was opened longest ago once it is over budget', async () => {
    const files = [];
    for (const id of ['old', 'recent']) files.push(await openFile('u1', id, `/${id}`));
    for (const [usedAt, id] of ['old', 'recent'].entries())
      await userStorage('u1', 'files').write(id, { size: CACHE_BUDGET / 2, usedAt });
    files.push(await openFile('u1', 'new', '/new'));
    expect(files.map(({ uri }) => exists(uri))).toEqual([false, true, true]);
  });
});
