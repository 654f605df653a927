/** Work in progress outweighs a release date, so shoot and post phrases weigh more than a date. */
export const STAGE_RULES = [
  {
    stage: 'release',
    weight: 9,
    phrases: [
      'box ?office (?:collections?|day|report|prediction|update)|reviews?|advance (?:booking|sales)s?|pre ?sales|collections? day|day \\d+ (?:collections?|box office)',
      'censor\\w*|cbfc|(?:u ?a|u|a) (?:\\d+ )?certificat\\w+|certified|revising committee',
    ],
  },
  {
    stage: 'post_production',
    weight: 7,
    phrases: [
      'post ?production|in post|in the can|it (?:is )?(?:a|finally a|officially a) wrap|calls? it a wrap|(?:film|final|shoot) wrap|wrap (?:up )?(?:party|bash)|pumpkin|gummadikaya',
      'FINISH (?:~ )?(?:shoot|shooting|filming|principal photography|production)|(?:shoot|shooting|filming|principal photography) (?:~ )?(?:(?:~ )?(?:has|have) been )?(?:FINISH|is over|ends|ended|done|comes to an end)',
      'dubbing|dubs (?:for|in|his|her)|being dubbed|WILL dub|dubbed for|voice ?over|lends? (?:his |her )?voice|re ?recording|(?:sound|final|atmos) (?:mix|mixing|design)|colou?r (?:grading|correction)|di (?:work|partner|process|suite)',
      '(?:edit|editing) (?:table|room|suite|stage|work|process|locked|is)|(?:first|rough|final|director) (?:cut|copy|edit)|locks? (?:the |its )?edit|in the edit|patch ?work|re ?shoots?|last day (?:of|on) (?:the )?(?:SHOOT|sets?)',
      '(?:vfx|cgi?|visual effects|graphics|bgm|background (?:score|music)|score) (?:~ )?(?:works?|under ?way|in progress|remains?|ongoing|redone|rework\\w*|begins|in full swing|going on)|(?:work(?:ing|s)? on|rework\\w*|composing|recording) (?:~ )?(?:vfx|visual effects|bgm|background score)',
    ],
  },
  {
    stage: 'production',
    weight: 7,
    phrases: [
      'BEGAN (?:~ )?(?:SHOOT|rolling|schedule)|(?:SHOOT|schedule) (?:~ )?BEGAN|(?:goes|went|gone|go|is|now|currently|still) (?:on|to) (?:the )?floors?|hits? (?:the )?floors?|cameras? (?:roll|rolled|rolling)|(?:been|is|now) rolling',
      '(?:currently|now|busy|is|are|been|still|spotted|seen) (?:busy )?(?:shooting|filming)|being (?:shot|filmed|canned|picturi[sz]ed)|(?:yet|left) to be shot|(?:under|in) production|mid shoot|first day (?:of|on|at) (?:the )?(?:SHOOT|sets?)|day (?:1|one) (?:of|on)',
      'SHOOT (?:~ )?(?:under ?way|in progress|progress\\w+|in full swing|happening|(?:fast|rapid) pace|final stages?|halt|brisk\\w*|going on|continues|halted|paused|stalled|stopped|suspended|disrupted|on hold|cancelled)|(?:halts?|pauses?|stops?|suspends?|disrupts?|stalls?) (?:~ )?SHOOT',
      '(?:joins?|joined|returns? to) (?:~ )?(?:sets?|shoot|shooting|filming|schedule|leg)|(?:injur\\w+|dies|accident|hurt|fire|mishap) (?:~ )?(?:sets?|SHOOT|stunt)|leak\\w* (?:~ )?(?:sets?|SHOOT)|(?:shooting|shoot) spot',
    ],
  },
  {
    stage: 'pre_production',
    weight: 6,
    phrases: [
      '(?:pooja|puja|muhurat|muhurtham|muhurtam|mahurat|muhurath?a?|launch|opening|switch on) (?:ceremony|event|function|shot|held|performed)|muhurat|mahurat|muhurtham|with (?:a |an )?(?:\\w+ )?(?:pooja|puja)|poojai|(?:formal|grand|official) launch|(?:formally|officially|grandly|gets) launched|clap ?board|first clap',
      'recce|(?:location )?scout(?:s|ing)?|location hunt\\w*|casting call|auditions?|(?:look|screen|camera) tests?|test shoot|workshops?|(?:script|table) read(?:ing|s)?|reading sessions?|previ[sz]\\w*|storyboards?|rehearsals?|costume trials?',
      'prep|preps|prepping|prepar(?:es|ing|ations?) (?:~ )?(?:for|role|to play)|(?:trains?|training|learns?|learning|bulks? up|undergo\\w*) (?:~ )?for|sets? (?:~ )?(?:being (?:built|erected|constructed)|going up|construction)|(?:allots?|allocates?|bulk) (?:\\w+ )?dates',
    ],
  },
  {
    stage: 'development',
    weight: 5,
    phrases: [
      'in (?:\\w+ )?(?:talks|discussions?|negotiations)|talks (?:are|were|with|on)|approached|being considered|in consideration|eyed for|front ?runner|in the (?:works|pipeline|offing)|on (?:the )?cards|on the anvil|(?:in|under) development|developing|green ?li(?:t|ghts?|ghted)|green signal|(?:gives?|gave) (?:~ )?nod|okays|yet to sign',
      'announc\\w+ (?:~ )?(?:FILM|next|slate|part \\w+|collaboration|title)|(?:FILM|next|\\d+) (?:~ )?announced|(?:official|film|project) announcement|made official|officially announced|film slate|slate of',
      'scripting|(?:writing|penning|working on|finali[sz]ing|lock(?:s|ed)?) (?:~ )?(?:script|story|screenplay|sequel)|(?:script|story|screenplay|writing) (?:is )?(?:work|stage|ready|locked|discussions?|being)|being (?:written|planned|developed)|narrat(?:ed|es|ion)|(?:first|second|third|final) draft|film bazaar|production market|readying (?:~ )?(?:script|story)|writers room|pitch(?:es|ed|ing)|commissioned|options ~ (?:novel|book)',
      'WILL (?:direct|helm|produce|bankroll|headline|remake|adapt|team up|reunite|collaborate|join hands|join forces|work with|star|act in|turn (?:director|producer)|make ~ debut)|(?:teams?|teaming) up|joins? (?:hands|forces)|reunit(?:e|es|ing) (?:~ )?for|collaborat\\w+ (?:~ )?(?:for|on)',
      'sign(?:s|ed) (?:~ )?(?:FILM|next|deal|with|on|for)|(?:confirms?|plans?|planning|hints? at|teases?|mulls?) (?:~ )?(?:sequel|prequel|biopic|remake|part \\w+|next|franchise|spin off)|(?:sequel|prequel|biopic|part \\w+) (?:is )?(?:confirmed|planned|happening)',
    ],
  },
  {
    stage: 'release',
    weight: 5,
    phrases: [
      'box ?office|collections?|collects|earns|mints|grosses|grosser|rakes|crore (?:club|mark)|(?:crosses|nears) (?:rs )?\\d+|opening (?:day|weekend)|occupancy|housefull shows|first day first show|twitter reactions?|success (?:meet|party|bash)',
      'trailers?|ott|streaming|streams?|where to watch|(?:digital|satellite|theatrical|audio|music) (?:rights|run|deal|business)|premier(?:e|es|ed|ing)|screening|run ?time|ticket (?:prices?|sales|rates?|hike)|bookings?',
    ],
  },
  {
    stage: 'pre_production',
    weight: 4,
    phrases: [
      'rope[sd]? in|on ?boards?|boards|(?:new|latest) addition|join(?:s|ed)? (?:~ )?(?:cast|ensemble)|cast (?:as|in|opposite)|casting|(?:locked|finali[sz]ed|confirmed|signed|selected) (?:as|opposite|to play)|replac(?:es|ed|e)|(?:bags|lands) (?:~ )?role',
      'FILM (?:~ )?launched|launched (?:in|on|with|by|today)|launch date|WILL (?:be )?(?:launch|shot|filmed)|(?:hunt|search|looking) for (?:~ )?(?:heroine|lead|actress|villain)|hiring',
    ],
  },
  {
    stage: 'production',
    weight: 4,
    phrases: [
      '(?:on|from|visits?) (?:~ )?sets|on (?:the )?set|(?:film|movie) set(?! (?:to|for|in|against|during))|from (?:the )?set|set (?:photos?|pics?|pictures|videos?)|on location|behind the scenes|bts',
      'shoots?|shooting|filming|schedule|(?:films|cans) (?:~ )?(?:song|sequence|scenes?|climax)|first scenes',
    ],
  },
  { stage: 'post_production', weight: 5, phrases: ['wraps|wrapped|wrap|pack ?up|packs up'] },
  {
    stage: 'release',
    weight: 4,
    phrases: [
      'releas(?:e|es|ed|ing)|(?:hits?|hitting|in|to|into|reach\\w*) (?:the )?(?:big )?(?:theatres|theaters|cinemas|screens)|(?:arrives?|arriving|opens?|out) (?:on|in|this) (?:\\d+ )?(?:MONTH|FESTIVAL|friday|date)|opens tomorrow|postponed|preponed|clash\\w*|FESTIVAL (?:race|slot|weekend)|(?:locks?|eyes|books|targets) (?:~ )?(?:FESTIVAL|date)',
      'teaser|(?:first|second|third|new) (?:single|song)|(?:song|track|single) (?:~ )?(?:out|unveiled|drops)|lyrical|promotions?|promot(?:es|ing)|film festival|iffi|iffk|tiff|distribut\\w+',
    ],
  },
];
