import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type Disk = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export const TIMEOUT_MS = 3000;

/** Fails if storage has not answered in time. The call itself cannot be stopped, and may still go through. */
export function withTimeout<Value>(call: Promise<Value>, ms = TIMEOUT_MS): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Storage did not answer.')), ms);
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
