/**
 * A phrase is a regular expression over normalized text: lower case, without punctuation, and with
 * ` . ` between sentences. `~` stands for up to five words of one sentence, and `NAME` for a macro.
 */
export const MACROS = {
  SHOOT: '(?:shoot|shoots|shooting|filming|principal photography|production)',
  BEGIN: '(?:begin|start|commence|kick ?start|kick off|roll|take off|get under ?way)',
  BEGAN:
    '(?:begins?|began|begun|starts?|started|commences?|commenced|kick ?start(?:s|ed)?|kick(?:s|ed)? off|takes off|gets under ?way)',
  FINISH:
    '(?:wrap(?:s|ped|ping)?(?: up)?|complet(?:e|es|ed|ing|ion of)|finish(?:es|ed|ing)?|conclud(?:e|es|ed)|winds? up|wound up|done with|pack(?:s|ed) up)',
  WILL: '(?:to|will|would|may|might|could|shall|ll)(?: (?:soon|now|finally|reportedly|likely|only|officially|also|then|be))*',
  PART: '(?:schedules?|leg|portions?|parts|sequences?|climax|talkie part|song shoot|first half|stint|phase)',
  POST: '(?:vfx|cgi?|visual effects|graphics|post ?production|dubbing|editing|re ?recording)',
  FILM: '(?:film|movie|project|thriller|drama|comedy|entertainer|epic|romance|satire|biopic|sequel|actioner|flick|venture|feature|saga|rom ?com|love story|directorial|remake|franchise|prequel)s?',
  MONTH:
    '(?:january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|aug|sept?|oct|nov|dec)',
  FESTIVAL:
    '(?:diwali|deepavali|eid|pongal|sankrant?h?i|onam|vishu|christmas|dussehra|dasara|holi|ugadi|puja|baisakhi|summer|independence day|republic day|valentine day)',
  LATER:
    '(?:soon|next (?:week|month|year)|later this|early next|this date|tomorrow|(?:from|in|by) (?:early |mid |late |the end of )?(?:MONTH|20\\d\\d)|from (?:this|next|\\d+)|year end|on (?:\\d+\\w* )?MONTH|(?:after|post) FESTIVAL)',
  // A date within a few words that is not the release date.
  THEN: '(?:(?!releas|eyes|out |arriv|hit)[^ .]+ ){0,5}?LATER',
};
