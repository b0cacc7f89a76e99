export const SHOTS = [
  {
    label: 'Top',
    title: 'The top of your head',
    hint: 'Dry, loose hair in daylight works best.',
  },
  {
    label: 'Length',
    title: 'Along the length',
    hint: 'Fill the frame from the side or back.',
  },
  {
    label: 'Ends',
    title: 'Close to the ends',
    hint: "Hold them a hand's length from the camera.",
  },
];
