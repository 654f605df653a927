import { HINDI_NAMES } from './hindi.js';
import { KANNADA_NAMES } from './kannada.js';
import { MALAYALAM_NAMES } from './malayalam.js';
import {
  BENGALI_NAMES,
  BHOJPURI_NAMES,
  GUJARATI_NAMES,
  MARATHI_NAMES,
  PUNJABI_NAMES,
} from './otherLanguages.js';
import { TAMIL_NAMES } from './tamil.js';
import { TELUGU_NAMES } from './telugu.js';

/**
 * Each list is separated by commas. `makers` are directors, producers and studios. `associates` work
 * in several industries or have an ambiguous name, and decide only when nothing else does.
 */
export const NAMES_BY_LANGUAGE = {
  Hindi: HINDI_NAMES,
  Tamil: TAMIL_NAMES,
  Telugu: TELUGU_NAMES,
  Malayalam: MALAYALAM_NAMES,
  Kannada: KANNADA_NAMES,
  Bengali: BENGALI_NAMES,
  Marathi: MARATHI_NAMES,
  Punjabi: PUNJABI_NAMES,
  Gujarati: GUJARATI_NAMES,
  Bhojpuri: BHOJPURI_NAMES,
};

/** A one-word name that is followed by one of these belongs to someone else. */
export const COMMON_SURNAMES = `Singh, Sharma, Kumar, Gupta, Patel, Shah, Mehta, Joshi, Verma, Mishra, Yadav, Jain, Chopra, Johar, Rao, Reddy, Nair, Iyer,
  Das, Roy, Anand, Raval, Mahadevan, Ehsaan, Dadlani, Mallya, Gokhale, Tiwari, Pandey, Thakur, Chauhan, Kakar, Rushdie, Prasad, Bose, Babbar`;
