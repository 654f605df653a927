// A4 in points. The colours repeat the app's light theme, which is not deployed with the server.
export const PAGE = { width: 595.28, height: 841.89, left: 44, top: 48, bottom: 782 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.left;

export const COLORS = {
  text: '#111827',
  muted: '#5b6472',
  border: '#e5e7eb',
  panel: '#f9fafb',
  primary: '#2563eb',
  white: '#ffffff',
  mastheadMuted: '#cbd2dc',
  mastheadAccent: '#93c5fd',
};

export const TONE_COLORS = {
  neutral: { fill: '#f1f3f6', text: '#4b5563' },
  info: { fill: '#dbeafe', text: '#1e40af' },
  review: { fill: '#ede9fe', text: '#5b21b6' },
  success: { fill: '#d1fae5', text: '#065f46' },
  warning: { fill: '#fef3c7', text: '#92400e' },
  danger: { fill: '#fee2e2', text: '#991b1b' },
};

// Line heights leave room for the vowel signs above and below Indian scripts.
export const STYLES = {
  display: { face: 'serif', size: 25, lineHeight: 35 },
  title: { face: 'serif', size: 16, lineHeight: 24 },
  figure: { face: 'bold', size: 16, lineHeight: 23 },
  heading: { face: 'bold', size: 11, lineHeight: 17 },
  body: { face: 'regular', size: 9.5, lineHeight: 15 },
  cell: { face: 'regular', size: 8.5, lineHeight: 13 },
  strongCell: { face: 'bold', size: 8.5, lineHeight: 13 },
  tag: { face: 'bold', size: 7.5, lineHeight: 11 },
  small: { face: 'regular', size: 7.5, lineHeight: 11 },
};
