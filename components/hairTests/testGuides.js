export const TEST_GUIDES = {
  porosity: {
    title: 'The float test',
    purpose: 'How readily does your hair take in water?',
    steps: [
      'Take a shed strand that is clean, dry and free of product.',
      'Lay it on a glass of room-temperature water.',
      'Start the timer and leave the glass alone.',
    ],
    durationSeconds: 240,
    timerHint: 'It keeps counting if you leave the app.',
    question: 'Where is the strand after four minutes?',
    answers: { low: 'Floating', medium: 'Halfway', high: 'Sunk' },
    caveat: 'Oil and product keep hair afloat, so this is a rough guide.',
  },
  elasticity: {
    title: 'The stretch test',
    purpose: 'How well does a wet strand recover?',
    steps: [
      'Wet a shed strand and start the timer.',
      'Hold it at both ends, pull it straight, then stretch it a little more.',
      'When the time is up, ease off and watch it.',
    ],
    durationSeconds: 15,
    timerHint: 'Hold a gentle stretch until it ends.',
    question: 'What did the strand do?',
    answers: { low: 'Snapped', medium: 'Stayed slack', high: 'Sprang back' },
    caveat:
      'Strands vary, so try a few. Hair too short to hold? Skip this test.',
  },
  density: {
    title: 'The parting test',
    purpose: 'How closely do your hairs grow together?',
    steps: [
      'Stand at a mirror in good light, with dry hair.',
      'Make a parting on top, let go and start the timer.',
      'Once your hair has settled, look at the parting.',
    ],
    durationSeconds: 20,
    timerHint: 'Let your hair fall as it likes.',
    question: 'How much scalp can you see?',
    answers: { low: 'Plenty', medium: 'A thin line', high: 'Hardly any' },
    caveat:
      'Hair colour and light change what shows, so this is a rough guide.',
  },
};
