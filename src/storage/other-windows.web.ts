import { POINTER_KEY } from '@/domain/backup/stored/keys';

/** A tab sees another's writes only a moment later, so two that save at once both succeed. This tells the loser. */
export function onSaveElsewhere(listener: () => void): () => void {
  const onStorage = ({ key, newValue }: StorageEvent) => {
    if (key === POINTER_KEY && newValue !== null && newValue === localStorage.getItem(key)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
