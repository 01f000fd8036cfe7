export const CHART_HEIGHTS = { outcome: 168, plannedActual: 52, scatter: 124, stackedTime: 184 };
