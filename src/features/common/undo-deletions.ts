import { showMessage } from '@/components/overlays/messages';

export const UNDO_MS = 8000;

/** Shows Undo for a deletion. Deletions soon after it join it, and one tap undoes them all. */
export function undoableDeletions<Item>() {
  let deleted: Item[] = [];
  let expiry: ReturnType<typeof setTimeout> | undefined;
  return (item: Item, describe: (count: number) => string, restore: (newestFirst: Item[]) => void) => {
    const items = [item, ...deleted];
    deleted = items;
    clearTimeout(expiry);
    expiry = setTimeout(() => (deleted = []), UNDO_MS);
    showMessage(describe(items.length), {
      label: 'Undo',
      onPress() {
        deleted = [];
        restore(items);
      },
    });
  };
}
