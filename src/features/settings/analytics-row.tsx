import { SwitchRow } from '@/components/controls/list-row';
import { isAnalyticsStoredOn, setAnalytics } from '@/state/analytics';
import { useApp } from '@/state/store';

export function AnalyticsRow() {
  const isOn = useApp((state) => state.settings.analyticsEnabled);
  const isOffUnsaved = useApp((state) => !!state.saveFailure && isAnalyticsStoredOn()) && !isOn;
  return (
    <SwitchRow
      icon="bar-chart"
      label="Usage analytics"
      detail={
        isOffUnsaved
          ? 'Off for now, but not saved. It will be on again after a restart.'
          : 'Which screens and buttons are used. Never your records.'
      }
      isOn={isOn}
      onChange={setAnalytics}
    />
  );
}
