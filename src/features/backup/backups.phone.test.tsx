import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { sampleHistory } from '@dev/sample-history';
import { files } from '@dev/testing/memory-files';
import { launch, relaunch, saved, tap } from '@dev/testing/phone-app';

const records = sampleHistory({ today: '2027-01-07', closedWeeks: 2 });
const EXPORTED = 'file:///cache/exports/weekvane-backup-2027-01-07.json';

function willPick(bytes) {
  const uri = 'file:///cache/DocumentPicker/attachment';
  files.set(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, mimeType: 'application/octet-stream' }],
  });
}

beforeEach(() => launch({ records, path: '/settings' }));

test('a backup goes to the share sheet, delete all leaves nothing, and the picked file restores', async () => {
  await tap(/^Export a backup/);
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
  expect([(await saved()).records, files.size]).toEqual([records, 0]);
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

test('stopping at the second question deletes nothing', async () => {
  await tap(/^Delete all data/, 'Delete all data', 'Keep my data');
  expect((await saved()).records).toEqual(records);
});
