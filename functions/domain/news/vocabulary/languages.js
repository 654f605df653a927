export const INDUSTRY_LANGUAGES = {
  bollywood: 'Hindi',
  'b town': 'Hindi',
  kollywood: 'Tamil',
  tollywood: 'Telugu',
  mollywood: 'Malayalam',
  sandalwood: 'Kannada',
  pollywood: 'Punjabi',
  dhollywood: 'Gujarati',
  bhojiwood: 'Bhojpuri',
  ollywood: 'Odia',
};

/** Kolkata's industry is called Tollywood too. */
export const BENGAL_PATTERN = /\b(?:bengali?|kolkata|tollygunge)\b/;

export const SCRIPT_PATTERNS = {
  Hindi: /[\u0900-\u097f]/,
  Bengali: /[\u0980-\u09ff]/,
  Punjabi: /[\u0a00-\u0a7f]/,
  Gujarati: /[\u0a80-\u0aff]/,
  Odia: /[\u0b00-\u0b7f]/,
  Tamil: /[\u0b80-\u0bff]/,
  Telugu: /[\u0c00-\u0c7f]/,
  Kannada: /[\u0c80-\u0cff]/,
  Malayalam: /[\u0d00-\u0d7f]/,
};

/** Marathi shares Hindi's script. These letters and words occur only in Marathi. */
export const MARATHI_PATTERN = /ळ|मराठी|चित्रपट|च्या|आहे|आणि/;
