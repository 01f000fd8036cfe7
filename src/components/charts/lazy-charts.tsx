import { createElement, useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { CHART_HEIGHTS } from './heights';

type Charts = typeof import('./victory-charts');

const useCharts = create<{ charts?: Charts }>(() => ({}));

/** Victory is the heaviest library here, and the first screen does without it. A failed load is tried again by the next chart. */
export const loadCharts = (): void =>
  void import('./victory-charts').then(
    (charts) => useCharts.setState({ charts }),
    () => undefined,
  );

function whenLoaded<Props extends object>(pick: (charts: Charts) => ComponentType<Props>, height: number) {
  return function Chart(props: Props) {
    const { charts } = useCharts();
    useEffect(() => {
      if (!charts) loadCharts();
    }, [charts]);
    return charts ? (
      createElement(pick(charts), props)
    ) : (
      <View className="rounded-control bg-sunken" style={{ height }} />
    );
  };
}

export const OutcomeChart = whenLoaded((charts) => charts.OutcomeChart, CHART_HEIGHTS.outcome);
export const PlannedActualChart = whenLoaded(
  (charts) => charts.PlannedActualChart,
  CHART_HEIGHTS.plannedActual,
);
export const StackedTimeChart = whenLoaded((charts) => charts.StackedTimeChart, CHART_HEIGHTS.stackedTime);
export const ScatterChart = whenLoaded((charts) => charts.ScatterChart, CHART_HEIGHTS.scatter);
