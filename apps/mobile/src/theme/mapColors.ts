/** The map stays light in dark mode, as a paper map does, so it has one set of colours. */
export const MAP_COLORS = {
  paper: '#f7f6f0',
  grid: '#c9d3d6',
  ink: '#111827',
  casing: '#ffffff',
  plate: 'rgba(255, 255, 255, 0.85)',
  overprint: '#b0179f',
  overprintTint: 'rgba(176, 23, 159, 0.16)',
  punched: '#047857',
  punchedTint: 'rgba(4, 120, 87, 0.22)',
  missed: '#c81e1e',
  missedTint: 'rgba(200, 30, 30, 0.16)',
  position: '#1459e6',
  positionTint: 'rgba(20, 89, 230, 0.16)',
  stale: '#5b6472',
  clear: 'rgba(0, 0, 0, 0)',
} as const;

/** None is green or purple, and they differ in lightness too, for colour-blind eyes. */
export const TRACK_COLORS = ['#d90429', '#1459e6', '#dd7000', '#111827'] as const;
