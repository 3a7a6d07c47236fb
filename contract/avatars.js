/** The preset pictures that a profile can have. The app draws them. */
export const AVATARS = [
  'lamp',
  'moon',
  'sun',
  'leaf',
  'flower',
  'cat',
  'dog',
  'bird',
  'fish',
  'rocket',
  'guitar',
  'mountain',
];
