// The only colour values of the app. Each token is a Tailwind colour too: `bg-surface`, `text-muted`.
export const LIGHT_COLORS = {
  background: '#f9fafb',
  surface: '#ffffff',
  border: '#e5e7eb',
  text: '#111827',
  muted: '#5b6472',
  primary: '#2563eb',
  'on-primary': '#ffffff',
  neutral: '#f1f3f6',
  'on-neutral': '#4b5563',
  info: '#dbeafe',
  'on-info': '#1e40af',
  review: '#ede9fe',
  'on-review': '#5b21b6',
  success: '#d1fae5',
  'on-success': '#065f46',
  warning: '#fef3c7',
  'on-warning': '#92400e',
  danger: '#fee2e2',
  'on-danger': '#991b1b',
};

export const DARK_COLORS = {
  background: '#111827',
  surface: '#1f2937',
  border: '#374151',
  text: '#f3f4f6',
  muted: '#9ca3af',
  primary: '#409eff',
  'on-primary': '#0b1220',
  neutral: '#2b3544',
  'on-neutral': '#cbd2dc',
  info: '#1e3a5f',
  'on-info': '#93c5fd',
  review: '#362a63',
  'on-review': '#c4b5fd',
  success: '#0f3d33',
  'on-success': '#6ee7b7',
  warning: '#46330f',
  'on-warning': '#fcd34d',
  danger: '#4c1d24',
  'on-danger': '#fca5a5',
};

/** The same in light and dark. */
export const FIXED_COLORS = {
  white: '#ffffff',
  black: '#000000',
  'tile-blue': '#2563eb',
  'tile-green': '#047857',
  'tile-violet': '#7c3aed',
};

export const COVER_GRADIENTS = [
  ['#0f766e', '#164e63'],
  ['#b91c1c', '#581c87'],
  ['#4f46e5', '#1e3a8a'],
  ['#4d7c0f', '#14532d'],
  ['#b45309', '#7c2d12'],
  ['#0369a1', '#312e81'],
  ['#7e22ce', '#3730a3'],
  ['#475569', '#1e293b'],
  ['#be185d', '#701a75'],
  ['#047857', '#1e3a8a'],
];
