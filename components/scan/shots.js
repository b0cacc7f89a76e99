export const SHOTS = [
  {
    label: 'Top',
    title: 'The top of your head',
    hint: 'Dry, loose hair in daylight works best.',
  },
  {
    label: 'Length',
    title: 'Along the length',
    hint: 'Optional. From the side or the back.',
  },
  {
    label: 'Ends',
    title: 'Close to the ends',
    hint: "Optional. A hand's length from the camera.",
  },
];
