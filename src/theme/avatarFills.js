/** Each preset avatar keeps its colour in every theme, so that it is known at a glance. */
export const avatarFills = {
  lamp: '#9a552c',
  moon: '#414876',
  sun: '#8f6414',
  leaf: '#47683c',
  flower: '#964a63',
  cat: '#69497a',
  dog: '#6f5238',
  bird: '#33667f',
  fish: '#266b66',
  rocket: '#9c3f32',
  guitar: '#70303f',
  mountain: '#4d5c66',
};
