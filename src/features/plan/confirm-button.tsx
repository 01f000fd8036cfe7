import { useEffect, useState } from 'react';

import { Button } from '@/components/controls/button';

const DOUBLE_TAP_MS = 350;

/** It appears where the last step's button was, so it lets the second half of a double tap go by. */
export function ConfirmButton({ label, onPress }: { label: string; onPress: () => void }) {
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const arming = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(arming);
  }, []);
  return <Button grow label={label} disabled={!isArmed} onPress={onPress} />;
}
