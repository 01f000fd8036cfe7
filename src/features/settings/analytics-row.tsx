import { SwitchRow } from '@/components/controls/list-row';
import { setAnalytics } from '@/state/analytics';
import { useApp } from '@/state/store';

export function AnalyticsRow() {
  const isOn = useApp((state) => state.settings.analyticsEnabled);
  return (
    <SwitchRow
      icon="bar-chart"
      label="Usage analytics"
      detail="Which screens and buttons are used. Never your records."
      isOn={isOn}
      onChange={setAnalytics}
    />
  );
}
