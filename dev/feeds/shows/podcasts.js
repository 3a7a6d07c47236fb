/** Each episode is `[title, notes]`, newest first, and one comes out every `everyDays`. */
export const PODCASTS = {
  'slack-water': {
    title: 'Slack Water',
    author: 'Ines Calloway',
    genre: 'Society',
    scene: 'harbour',
    palette: 'daybreak',
    everyDays: 7,
    description:
      'Conversations with people who work by the tide, recorded in the quiet half hour when it turns.',
    episodes: [
      [
        'The pilot who boards at night',
        'Maren has climbed a rope ladder onto four thousand moving ships. She tells us about the one that she turned down.',
      ],
      [
        'Mending nets, and other ways to think',
        'An afternoon in the last net loft on the quay, where nobody has looked at their hands for years.',
      ],
      [
        'What the oysters know',
        'A grower reads a whole wet spring in a single shell.',
      ],
      [
        'Eleven minutes across',
        'The shortest ferry route on the coast has the longest-serving crew.',
      ],
      [
        'A forecast in four words',
        'How to say everything about tomorrow to someone holding a wet radio.',
      ],
      [
        'The keeper of the tide tables',
        'She has been wrong once, by nine centimetres, and remembers the date.',
      ],
    ],
  },
  'small-hours': {
    title: 'Small Hours',
    author: 'Tomas Reyl and Ada Finch',
    genre: 'Science',
    scene: 'orbit',
    palette: 'midnight',
    everyDays: 9,
    description:
      'Two astronomers on the night shift answer the questions that keep you awake.',
    episodes: [
      [
        'Why is the sky dark at all?',
        'With stars in every direction, night should be impossible. It took three centuries to see why it is not.',
      ],
      [
        'A field guide to moon dust',
        'It is sharp, it clings, and it smells of fireworks.',
      ],
      [
        'The comet that was late',
        'On being right about everything but Jupiter.',
      ],
      [
        'How to weigh a planet',
        'All you need is a moon, a clock and some patience.',
      ],
      [
        'Clouded out',
        'What an observatory does when it rains for nineteen nights.',
      ],
    ],
  },
  'second-helpings': {
    title: 'Second Helpings',
    author: 'Odile Marsh',
    genre: 'Food',
    scene: 'windowsill',
    palette: 'citrus',
    everyDays: 11,
    description:
      'One guest, one family recipe, and the argument that goes with it.',
    episodes: [
      [
        'Plum dumplings, by feel',
        'The recipe says "flour, enough". We find out how much that is.',
      ],
      [
        'The soup that crossed three borders',
        'It lost an ingredient at each one, and got better.',
      ],
      [
        'In defence of the burnt bit',
        'Rice, bread and a sibling rivalry of forty years.',
      ],
      ['Marmalade week', 'Every January, one street smells of oranges.'],
    ],
  },
  'branch-line': {
    title: 'Branch Line',
    author: 'Hal Okonedo',
    genre: 'History',
    scene: 'viaduct',
    palette: 'moss',
    everyDays: 14,
    description:
      'Walks along closed railways, with the people who remember the last train.',
    episodes: [
      ['Twenty-one arches', 'A viaduct built for a town that never came.'],
      [
        'The request stop',
        'One passenger a day, and the driver knew her birthday.',
      ],
      ['Milk, mail and pigeons', 'What really paid for the 5.40.'],
    ],
  },
  'lights-out': {
    title: 'Lights Out',
    author: 'Wren Abara',
    genre: 'Kids',
    scene: 'balloons',
    palette: 'dusk',
    everyDays: 5,
    description:
      'Short, slow stories in which everybody gets home in time for bed.',
    episodes: [
      [
        'The balloon that was afraid of heights',
        'Luckily, there is a lot to see from just above the hedge.',
      ],
      [
        'Badger posts a letter',
        'It is to himself, and he is delighted to get it.',
      ],
      ['The very last bus', 'It stops for anyone who yawns.'],
    ],
  },
};
