/** Invented publishers, films and people. A story is `[ageInHours, title, description]`. */
export const PUBLISHERS = {
  'reel-daily': {
    source: 'Reel Daily',
    language: 'Hindi',
    format: 'rss',
    stories: [
      [
        2,
        '‘Aakhri Local’ begins filming in Bhopal',
        'Director Ira Vaswani started the 45-day shoot of her Hindi thriller with a night sequence on a moving train.',
      ],
      [
        7,
        '‘Neeli Haveli’ delayed as VFX work runs long',
        'The Hindi period fantasy has 1,400 shots, and producer Tarun Oberai is adding a second vendor.',
      ],
      [
        26,
        '‘Chai Aur Chaand’ wraps its Shimla schedule',
        'Two more legs remain for the Hindi romance, in Delhi and Goa.',
      ],
      [
        31,
        'Paper Kite Films announces a hockey drama, ‘Penalty Corner’',
        'Writer Mehek Sodhani is working on the script.',
      ],
      [
        55,
        '‘Dilli Ka Darzi’ trailer arrives ahead of its release',
        'The comedy opens on 900 screens next month.',
      ],
      [80, 'Actor Rivaan Kohar shares pictures from his vacation', ''],
    ],
  },
  'south-screen': {
    source: 'South Screen',
    language: null,
    format: 'atom',
    stories: [
      [
        3,
        'It’s a wrap for ‘Kadal Paadhai’',
        'The Tamil survival drama finished its shoot in 62 days. Director Ilango Maran moves to the edit table next week.',
      ],
      [
        5,
        '‘Godavari Gadiyaram’ to go on floors next month',
        'The Telugu fantasy is choosing its VFX partners, producer Sirisha Vemuru said.',
      ],
      [
        20,
        'Dubbing begins for ‘Mazha Vandi’',
        'The Malayalam road movie will be mixed in Dolby Atmos.',
      ],
      [
        44,
        '‘Kaadu Daari’ resumes filming after the rains',
        'The Kannada unit has 20 days left in Agumbe.',
      ],
      [
        50,
        'மதுரையில் ‘மழைக்கால நாடாக்களின் மூன்றாம் அத்தியாயம்’ படப்பிடிப்பு இரவு பகலாகத் தீவிரம்',
        'சண்டைக் காட்சிகள் தற்போது படமாக்கப்படுகின்றன.',
      ],
      [
        98,
        '‘Ooru Chivara’ review: a small film with a big heart',
        'This Telugu village drama trusts its newcomers.',
      ],
    ],
  },
  'trade-slate': {
    source: 'Trade Slate',
    language: null,
    format: 'rss',
    stories: [
      [
        11,
        'Casting call out for ‘Shevatcha Dabba’',
        'The Marathi comedy needs two children who can cycle.',
      ],
      [
        36,
        'Anwesha Dattaray in talks to direct ‘Nodir Opare’',
        'The Bengali film is based on a prize-winning novel.',
      ],
      [
        72,
        '‘Pind Di Radio’ launched with a muhurat ceremony',
        'The Punjabi musical will start shooting after the harvest.',
      ],
    ],
  },
};
