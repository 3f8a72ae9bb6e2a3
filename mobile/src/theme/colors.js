export const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#8A919E',
  text: '#0F172A',
  muted: '#4B5563',
  onFill: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.07)',

  primary: '#15803D',
  primaryText: '#15803D',
  primaryIcon: '#16A34A',
  primaryTint: '#DCFCE7',
  selected: '#F0FDF4',

  accent: '#C2410C',
  accentText: '#C2410C',
  accentIcon: '#EA580C',
  accentTint: '#FFEDD5',

  danger: '#B91C1C',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',

  infoText: '#1D4ED8',
  infoTint: '#DBEAFE',

  sign: '#0B2A5B',
  onSignAccent: '#86EFAC',
  drawingInk: '#0B2A5B',

  train: '#1D4ED8',
  metro: '#BE123C',
  tram: '#7E22CE',
  bus: '#0F766E',
  ferry: '#0369A1',
  shared: '#15803D',
  walk: '#6B7280',

  mapLand: '#F1F3EE',
  mapWater: '#C9E2F5',
  mapNetwork: '#CBD2D9',
};

export const darkColors = {
  ...lightColors,
  background: '#0B1210',
  surface: '#151E1B',
  fill: '#212C28',
  border: '#2C3934',
  outline: '#77857F',
  text: '#F1F5F3',
  muted: '#A9B6B0',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.35)',

  primaryText: '#4ADE80',
  primaryIcon: '#22C55E',
  primaryTint: '#143723',
  selected: '#132A1D',

  accentText: '#FDBA74',
  accentIcon: '#FB923C',
  accentTint: '#3F2412',

  dangerText: '#FCA5A5',
  dangerTint: '#431B1B',

  infoText: '#93C5FD',
  infoTint: '#182B4D',

  sign: '#1E3F7D',
  drawingInk: '#C7D7F2',

  train: '#2563EB',
  metro: '#D81B45',
  tram: '#9333EA',
  bus: '#0F8078',
  ferry: '#0876B3',
  walk: '#9CA3AF',

  mapLand: '#1B2522',
  mapWater: '#14304A',
  mapNetwork: '#3D4B47',
};
