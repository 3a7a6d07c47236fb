/** The lines that subtitles cycle through, by language. */
export const DIALOGUE = {
  eng: [
    'Did you leave the light on?',
    'I always do.',
    'There’s something out past the rocks.',
    'It was there last night, too.\nI wrote it in the book.',
    '<i>The wind picks up.</i>',
    'Then we’d better put the kettle on.',
  ],
  spa: [
    '¿Dejaste la luz encendida?',
    'Siempre lo hago.',
    'Hay algo más allá de las rocas.',
    'Anoche también estaba.\nLo anoté en el libro.',
    '<i>El viento arrecia.</i>',
    'Entonces será mejor preparar un té.',
  ],
};
