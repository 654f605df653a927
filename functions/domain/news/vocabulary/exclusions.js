/** Phrases that contain a stage's keyword in another sense. They are removed before scoring. */
export const MISLEADING_PHRASES = [
  '(?:photo|magazine|cover|ad|advertisement|commercial|bikini|maternity|wedding|fashion|calendar|promo|brand) ?shoots?',
  'shoot(?:s|ing)? (?:down|up|outside|incident|case|dead|to fame|star)|shot (?:dead|down|at|to fame)',
  'wrap (?:dress|skirt|top)|under wraps|(?:weekly|news|entertainment) wrap|wrapped in|(?:busy|hectic|packed|tight) schedules?',
  'production (?:house|banner|company|values?|design(?:er)?)s?|post ?production (?:studios|facilit\\w+|industry|companies)',
  'releas\\w+ (?:from (?:jail|prison|hospital)|on bail|(?:a |an |official )*statement)|press release|review (?:petition|meeting)',
  'announc\\w+ ~ (?:pregnancy|engagement|wedding|divorce|separation|retirement|birth|break|party|winners|nominations|tour)',
  '(?:dubbed|titled) (?:as )?the|casting couch|casting director|sets (?:the )?(?:internet|stage|screen) \\w+|signs of',
  '(?:ahead of|before|behind|as per|on) schedule(?! wrap)',
  // Clauses about a star's other films.
  'on the (?:work|professional) front(?: [^ .]+)*|(?:was|were|had) (?:first )?announced|released (?:in|back in) (?:19|20)\\d\\d|(?:wraps?|wrapped) up (?:MONTH|20\\d\\d|the year)',
  'who (?:is|was|has|had|recently|just|will) (?:\\w+ ){0,2}(?:busy (?:with )?(?:the )?)?(?:shoot\\w*|filming|FINISH(?: (?:the )?(?:shoot\\w*|filming))?|awaiting the release|gearing up for the release)',
  'after (?:wrapping(?: up)?|completing|finishing)(?: (?:the )?(?:shoot\\w*|filming))?|(?:after|post|following) (?:the )?(?:\\w+ )?(?:box office )?(?:success|release|failure|debacle)|box office (?:success|hits?|failure)',
  'hollywood (?:stunt|action|vfx|technicians?|level|style|cinematographer|composer)|(?:visual|technical|cinematic) marvel|dubbing (?:film|rights|artiste?)s?',
  'pooja (?:hegde|bhatt|bedi|entertainment|kumar|sawant|gandhi|batra)|(?:jewellery|bridal|car|fashion|watch) collections?',
  '(?:not|never) (?:been |being )?(?:shelved|stalled|dropped|scrapped|cancelled|called off)|(?:denies|dismisses|rubbishes|quashes) ~ (?:shelv\\w+|stalled)|no reshoots?',
];

/** Evidence that an item is not about the progress of an Indian film. */
export const EXCLUSION_RULES = [
  {
    weight: 12,
    phrases: [
      'shelved|shelves|scrapped|called off|(?:on|the) back ?burner|not happening|abandoned|never (?:got )?(?:made|took off)',
      '(?:denies|denied|refutes|rubbishes|dismisses|quashes|debunks|shuts down) (?:~ )?(?:signing|being (?:a )?part|being approached|doing|casting|starring|sequel|biopic|remake)|(?:refuses?|refused|declines?|declined) (?:to (?:work|do|act|star)|the (?:role|offer))|dropped FILM|FILM (?:is |gets |has been )?(?:dropped|cancelled)|no such (?:film|project)|not (?:been )?approached',
      'throwback|flashback friday|did you know|on this day|\\d+ years (?:of|ago)|(?:clocks|completes|turns|marks|celebrates) \\d+ years|down memory lane|(?:death|birth) anniversary|(?:first|original) choice',
      'bigg boss|khatron ke khiladi|indian idol|kaun banega|kbc|koffee with karan|kapil sharma show|kapil show|splitsvilla|roadies|shark tank|laughter chefs|nach baliye|jhalak|anupamaa?|yeh rishta|taarak mehta|tmkoc|kumkum bhagya|kundali bhagya|ghum hai|naagin|kyunki saas|written update|trp',
      '(?:tv|television|reality|talk|chat|game) (?:show|serial|series)s?|daily soap|serials?(?! killer)|k ?drama|k ?pop|bts (?:member|army|jungkook|jin|v)|blackpink|anime|manga',
      'passes away|passed away|dies at|no more at|funeral|last rites|obituary|prayer meet',
    ],
  },
  {
    weight: 7,
    phrases: [
      'hollywood|marvel|mcu|dc studios|dcu|pixar|warner bros|hbo|korean|avengers|spider ?man|batman|superman|star wars|james bond|jurassic|deadpool|harry potter|game of thrones|stranger things|squid game|mission impossible|avatar (?:\\d|fire|the way)|fast (?:and )?furious',
      'tom (?:cruise|holland|hanks|hardy)|christopher nolan|james (?:cameron|gunn)|dicaprio|brad pitt|dwayne johnson|robert (?:downey|pattinson)|zendaya|chalamet|spielberg|scorsese|tarantino|ryan (?:reynolds|gosling)|johnny depp|margot robbie|taylor swift|keanu|angelina jolie|chris (?:hemsworth|evans|pratt)|anne hathaway|will smith|nolan|matt damon|ben affleck|hugh jackman|henry cavill|emma (?:stone|watson)|jennifer (?:lawrence|aniston|lopez)|jackie chan|pedro pascal|jenna ortega|scarlett johansson|sydney sweeney|vin diesel',
      '(?:denies|denied|refutes|rubbish(?:es|ed)|dismisses|quashes|debunks) (?:~ )?(?:rumou?rs?|reports?)|was approached for',
      'recalls|recalled|reminisces|looks back|revisits|was (?:offered|supposed to|rejected)|turned down|(?<=^ )when(?! (?:will|is|and|does|can))|(?:reveals?|revealed|says) (?:~ )?(?:he|she) (?:was|had|once|used to)|19\\d\\d (?:FILM|hit|classic)',
      '(?:\\d+|five|six|seven|ten|new|latest|friday) (?:\\w+ ){0,2}releases (?:~ )?(?:this week|weekend|to watch)|this (?:actor|actress|superstar) (?:was|once|who)|(?<=^ )meet (?:the )?(?:actor|actress|star)',
    ],
  },
  { weight: 5.5, phrases: ['season \\d+|web (?:series|show)|docu ?series'] },
  {
    weight: 3,
    phrases: [
      'wedding|married|marriage|divorce|dating|girlfriend|boyfriend|pregnan\\w+|baby|engagement|honeymoon|break ?up|affair',
      'airport|outfit|saree|lehenga|gown|bikini|stuns|red carpet|vacation|net worth|apartment|paparazzi|paps|trolls?|trolled|fitness|diet',
      'arrested|bail|fir|police|defamation|elections?|polls|politic\\w+|concert|music video|awards?',
      'housewarming|skincare|label|charity|donat\\w+|brand|debate|cannes|met gala|cricket|ipl|birthday wish\\w*|hospitali[sz]ed|slams',
      'episode \\d+|top \\d+|\\d+ (?:best )?(?:films|movies)|to watch|remembers|opens up',
      'court|legal notice|cheating|fraud|conman|harass\\w+|controversy|backlash|apolog\\w+|feud|rift|nepotism|surgery|health|temple|tribute|mourns|buys ~ (?:flat|house|car|property)|conference|rally|minister',
    ],
  },
  {
    weight: 2.2,
    phrases: [
      'says|reacts|responds|praises|lauds|wishes|celebrates|slammed|calls|feels|admits|breaks silence|interview|fans|netizens|viral|wife|husband|daughter|mother|father|family time',
    ],
  },
];
