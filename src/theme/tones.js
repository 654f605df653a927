/** Saturated colour means status. Tailwind needs each class name written out. */
export const TONE_FILL_CLASSES = {
  neutral: 'bg-neutral',
  info: 'bg-info',
  review: 'bg-review',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
};

export const PROJECT_STATUS_TONES = {
  planning: 'neutral',
  in_post: 'info',
  delivered: 'success',
  archived: 'neutral',
};

export const DELIVERY_STATUS_TONES = {
  pending: 'neutral',
  sent: 'review',
  accepted: 'success',
  rejected: 'danger',
};
