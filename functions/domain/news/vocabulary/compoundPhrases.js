/**
 * Phrases whose words would point to another stage on their own: "to begin shooting", "wraps a
 * schedule". They are matched first and in this order, and each match is removed from the text.
 */
export const COMPOUND_RULES = [
  {
    stage: 'post_production',
    weight: 9,
    phrases: [
      '(?:delay|postpon|push|defer|miss)\\w* ~ (?:due to|owing to|because of|over|for|as|citing|amid) (?:~ )?POST',
      '(?:delay|postpon)\\w* ~ POST|POST (?:~ )?(?:delay\\w*|pending|incomplete|unfinished|pushes|forces|not (?:yet )?(?:ready|complete\\w*|done))|(?:pending|unfinished|incomplete) POST',
      '(?:FINISH|BEGAN|resumes?|busy with) (?:(?:the|his|her|their|its|\\w+ language) )?(?:dubbing|post ?production|editing|re ?recording)',
    ],
  },
  {
    stage: 'production',
    weight: 7,
    phrases: [
      '(?:WILL|about to|yet to|aims? to|plans? to) (?:wrap(?:ped)?|completed?|finish(?:ed)?|concluded?)(?: up)?(?: ~)? (?:SHOOT|by|in|soon)|WILL wrap(?:ped)?',
      '(?:near(?:s|ing)?|close to|towards) (?:its |the )?(?:completion|wrap|finish line)|(?:almost|nearly) (?:complete\\w*|wrapped|done|over)',
      '(?:\\d+|sixty|seventy|eighty|ninety|fifty) (?:percent|per cent) (?:~ )?(?:SHOOT|complete\\w*|shot|done|over)|half ?way',
      '(?:songs?|days?|scenes?|portions?) (?:\\w+ ){0,2}(?:left|remaining|to go)|FINISH (?:a )?\\d+ day (?:\\w+ )?shoot',
    ],
  },
  {
    stage: 'post_production',
    weight: 7,
    phrases: [
      'FINISH (?:~ )?(?:final|last) (?:shooting )?(?:schedule|leg|day)|(?:final|last) (?:schedule|leg) (?:~ )?(?<!to |be )FINISH',
    ],
  },
  {
    stage: 'production',
    weight: 8,
    phrases: [
      '(?:FINISH|wrap (?:for|on|of)) (?:~ )?PART|PART (?:~ )?(?:FINISH|done|ends|over)',
      'FINISH (?:his|her) (?:part|work|scenes|role)|wrap for (?:me|him|her)|FINISH (?:the )?(?:shoot|shooting|filming) (?:in|at) (?!(?:just|a|only|record|\\d+) )\\w+',
      '(?:next|new|second|third|fourth|2nd|3rd|final|last|fresh|another|ongoing|current|latest) (?:\\w+ )?(?:schedule|leg)',
      '(?:resum|restart|recommenc)\\w+ (?:~ )?(?:SHOOT|work)|SHOOT (?:~ )?(?:resum|restart)\\w*|back on (?:the )?(?:sets?|floors?)',
      'WILL join (?:~ )?(?:sets?|SHOOT)',
    ],
  },
  {
    stage: 'pre_production',
    weight: 7,
    phrases: [
      '(?:WILL|before|ahead of|before it) (?:go(?:es|ing)?|hit(?:s|ting)?|head|move|be taken|take ~) (?:on |to |onto |on to )?(?:the )?(?:floors?|sets)',
      'go(?:es|ing)? (?:on|to) (?:the )?(?:floors?|sets) LATER|on (?:the )?floors LATER',
      'WILL BEGIN(?:ing)? (?:~ )?(?:SHOOT|rolling|work)|SHOOT (?:~ )?WILL (?:BEGIN|happen|take place)|WILL (?:start )?roll(?:ing)?(?! out)',
      'SHOOT (?:begins|starts|commences|kicks off) THEN|(?:begins?|starts?) SHOOT THEN|(?:SHOOT|rolls?) LATER',
      'first schedule (?:~ )?(?:WILL|planned|LATER)|WILL BEGIN (?!writing|streaming|promot)(?:THEN|first schedule)|WILL shoot for (?:\\w+ ){1,4}from',
      '(?:shoot|shooting|filming) (?:of (?:\\w+ ){1,3})?(?:is |gets )?(?:pushed|postponed|deferred|delayed)|(?:gears?|gearing|geared) up (?:~ )?(?:shoot|shooting|filming)',
      '(?:before|ahead of|from|until) (?:the )?(?:first shot|principal photography|cameras roll|SHOOT (?:begins|starts))|yet to (?:BEGIN|roll|go on floors)|start of ~ (?:pushed|delayed|postponed)',
      'pre ?production|pre ?prod|start date|SHOOT (?:start|dates?|plans?|timeline)',
    ],
  },
  {
    stage: 'development',
    weight: 5,
    phrases: [
      '(?:title|announcement|concept) (?:teaser|video|poster|promo|glimpse|reveal|announcement)',
      '(?:remake|adaptation|film|book|novel|life|story) rights|rights (?:to|of|for) (?:~ )?(?:novel|book|remake|life|story)',
    ],
  },
  {
    stage: 'release',
    weight: 7,
    phrases: [
      '(?:trailer|audio|music|song) (?:launch\\w*|release\\w*)|launch\\w* (?:~ )?(?:trailer|song)|pre ?release',
      'FINISH (?:~ )?(?:censor\\w*|\\d+ days (?:in|at)|theatrical run|run)',
    ],
  },
  {
    stage: 'release',
    weight: 4.4,
    phrases: [
      'announc\\w+ (?:~ )?release(?: date)?(?: (?:of|for) ~ FILM)?|release date (?:~ )?announced|launch\\w* (?:~ )?teaser|teaser launch\\w*',
    ],
  },
];
