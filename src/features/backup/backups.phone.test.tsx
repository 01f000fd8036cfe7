import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { writeBackup } from '@/domain/backup/backup';
import { freshSettings } from '@/domain/model/records';
import { sampleHistory } from '@dev/sample-history';
import { files } from '@dev/testing/memory-files';
import { launch, relaunch, saved, tap } from '@dev/testing/phone-app';

const records = sampleHistory({ today: '2027-01-07', closedWeeks: 2 });
const EXPORTED = 'file:///cache/exports/weekvane-backup-2027-01-07.json';

const ORIGINAL = 'content://drive/attachment';

/** As the picker's sources have it: iOS always makes a copy of its own, and either platform one more if asked. */
function willPick(bytes) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => {
    const uris = [
      ORIGINAL,
      Platform.OS === 'ios' && 'file:///tmp/Inbox/attachment',
      copyToCacheDirectory && 'file:///cache/DocumentPicker/attachment',
    ].filter(Boolean);
    for (const uri of uris) files.set(uri, bytes);
    return { canceled: false, assets: [{ uri: uris.at(-1), mimeType: 'application/octet-stream' }] };
  });
}

afterEach(() => files.clear());
beforeEach(() => launch({ records, path: '/settings' }));

test('a backup goes to the share sheet, delete all leaves nothing, and the picked file restores', async () => {
  await tap(/^Export a backup/, 'I saved it');
  expect(screen.getByText(/^Last .* 7 Jan 2027/)).toBeOnTheScreen();
  expect(shareAsync).toHaveBeenLastCalledWith(
    EXPORTED,
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  const shared = files.get(EXPORTED);

  await tap(/^Delete all data/, 'Delete all data', 'Delete everything for good');
  expect(files.size).toBe(0);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    /Referral|meetings|timeLogs/,
  );

  willPick(Buffer.concat([Buffer.from('\ufeff'), shared]));
  await tap('Restore a backup', 'Restore');
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  expect([(await saved()).records, ...files.keys()]).toEqual([records, ORIGINAL]);
  expect(screen).toHavePathname('/');
});

test('an exported copy is swept at the next launch', async () => {
  await tap(/^Export a backup/);
  expect([...files.keys()]).toEqual([EXPORTED]);
  await relaunch();
  expect(files.size).toBe(0);
});

test('a cancelled pick says nothing, and a failed share says so', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap(/^Restore a backup/);
  expect(screen.queryByText('Nothing was restored')).toBeNull();

  shareAsync.mockRejectedValueOnce(new Error('no room'));
  await tap(/^Export a backup/);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be made/);
  expect(screen.getByText('None made yet')).toBeOnTheScreen();
});

test('a dismissed share sheet is not counted as a backup', async () => {
  await tap(/^Export a backup/, 'Not yet');
  expect(screen.getByText('None made yet')).toBeOnTheScreen();
  expect((await saved()).settings.lastExportedAt).toBeUndefined();
});

test('a second tap while the picker or the share sheet opens says nothing', async () => {
  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });
  await tap(/^Restore a backup/, /^Export a backup/);
  expect(screen.queryByText(/Nothing was restored|could not be made|Did you save/)).toBeNull();
});

test('a file saved again as Windows-1252 is refused, and leaves no copy', async () => {
  const text = writeBackup(
    { ...records, goal: { ...records.goal, title: 'Zürich' }, closed: [] },
    freshSettings('id'),
    '2027-01-07T09:00:00Z',
  );
  willPick(Buffer.from(text, 'latin1'));
  await tap(/^Restore a backup/);
  expect(screen.getByText(/not UTF-8 text/)).toBeOnTheScreen();
  expect([(await saved()).records, ...files.keys()]).toEqual([records, ORIGINAL]);
});

test('stopping at the second question deletes nothing', async () => {
  await tap(/^Delete all data/, 'Delete all data', 'Keep my data');
  expect((await saved()).records).toEqual(records);
});
