/** Phrases that suggest a stage without stating it. They decide only when nothing clearer does. */
export const WEAK_RULES = [
  {
    stage: 'production',
    weight: 3.5,
    phrases: [
      'BEGAN (?:to )?work(?:ing)?|(?:returns?|back) to work|canning|cans|canned|resum(?:es|ed|e)|leaked|leaks?|rolling|rolls',
      '(?:heads?|heading|flies|fly|jets? off|off|lands?|leaves?|moves?|camping|stationed) (?:to|in|for) (?:\\w+ ){1,2}for (?!(?:a |his |her |the )?(?:vacation|holiday|wedding|treatment|promotion))\\w+',
      '(?:action|fight|chase|stunt|climax|dance|war|interval) (?:sequence|episode|block|portion)s?|film city|injur(?:ed|es|y)|unit',
    ],
  },
  {
    stage: 'post_production',
    weight: 3,
    phrases: [
      'vfx|cgi|visual effects|editing|background score|bgm|foley|grading|dub|trimm\\w+|final touches|finishing touches',
      'completes|finishes|completed|bids? (?:adieu|farewell|goodbye) to|says goodbye to|last day',
    ],
  },
  {
    stage: 'release',
    weight: 3,
    phrases: [
      '\\d+ ?(?:cr|crores?|million) (?:~ )?(?:worldwide|globally|gross|mark|in india|weekend)|(?:past|towards|hits|breaches|surpasses|enters|touches) (?:the )?(?:rs )?\\d+ ?(?:cr|crores?|million)|grossing|opener|(?:dream|theatrical|strong|steady) run|(?:first|second|third|1st|2nd|3rd) (?:week|weekend|monday|friday|saturday|sunday)|day \\d+',
      'netflix|prime video|amazon prime|(?:jio)?hotstar|zee5|sony ?liv|sun nxt|aha|imax|theatres|theaters|cinemas|multiplex\\w*|piracy|pirated|banned|ban on|tax free|now showing|out now|promo',
      '(?:pushed|shifted|moved|moves|delayed|deferred|slated|scheduled|set|confirmed|coming) (?:to|for|on|this) (?:\\d+ )?(?:FESTIVAL|MONTH)|locks? (?:\\d+ )?MONTH|industry hit|pushed|postpon\\w+|new date|WILL arrive',
    ],
  },
  {
    stage: 'pre_production',
    weight: 3,
    phrases: [
      'WILL (?:BEGIN|go on)|FILM launch|launched|launch(?:es)? (?:~ )?FILM|launch on|floors?|(?:gain|lose|shed|put on)s? \\d+ ?(?:kgs?|kilos)|WILL (?:train|learn|undergo|sport|bulk up)',
      'steps? in|exits?|(?:opts?|walks?|backs?|opted|walked) out|music (?:sittings?|composition|sessions?)|WILL (?:compose|score|crank)|(?:cast|crew) (?:is )?(?:locked|finali[sz]ed|announced|revealed)|(?:gets|finds|locks) (?:its|his|a|the) (?:heroine|villain|lead\\w*)',
    ],
  },
  {
    stage: 'development',
    weight: 3,
    phrases: [
      'WILL (?:play|lead|essay|feature|return (?:as|with)|reprise|portray|debut|romance|pair|do|be made|become|turn|foray|enter (?:bollywood|tollywood|kollywood)|adapt|be remade|happen|write|pen|share (?:the )?screen|join|wield|back|present|revive|be seen)|megaphone|director (?:hat|chair|cap)',
      '(?:his|her|their) next|next (?:FILM|with|is|titled)|new FILM|titled|gets a (?:title|director|sequel)|directorial debut|turns (?:director|producer)',
      '(?:comes?|coming) together|(?:doing|do|does|making|make|locks?|lines? up|bags|confirms?|discussing|considering|mulling) (?:~ )?(?:FILM|director|next)|FILM (?:~ )?(?:with|confirmed|locked|finali[sz]ed)|combo|combination|big screen adaptation|offered|discussing',
      '(?:confirms?|teases?|hints at) ~ [2-5]|[2-5] (?:is )?(?:confirmed|happening|on(?= \\.| $))|(?:acquires?|buys?|bought) (?:~ )?rights|keen (?:on|to)|(?:being )?made into|story ?line|(?:bollywood|tollywood|kollywood|hindi|tamil|telugu|malayalam|kannada|acting) (?:debut|entry)',
    ],
  },
  {
    stage: 'release',
    weight: 2,
    phrases: ['first look|posters?|glimpse|blockbuster|screens|songs?'],
  },
  { stage: 'production', weight: 2, phrases: ['begins|kick ?starts|kicks off|commences'] },
  {
    stage: 'pre_production',
    weight: 2,
    phrases: [
      'joins|pooja|female lead|leading lady|heroine|antagonist|villain|opposite|gears up|transformation|(?:key|crucial|pivotal|important) role',
    ],
  },
  {
    stage: 'development',
    weight: 2,
    phrases: [
      'announc\\w+|sequel|prequel|biopic|remake|adaptation|script|screenplay|untitled|reunit\\w+|collaborat\\w+|signs|signed|trilogy|spin off',
      'next(?! (?:week|month|year|day|time|level|door|to|gen))',
    ],
  },
];
