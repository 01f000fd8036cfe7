export const CHART_HEIGHTS = { outcome: 168, plannedActual: 52, stackedTime: 176 };
