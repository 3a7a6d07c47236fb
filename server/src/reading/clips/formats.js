import { extensionOf } from '../paths';

export const CINEMA_DNG = 'CinemaDNG';
export const PRORES_RAW = 'ProRes RAW';

/** Sensor data that open decoders read, and that the server makes a proxy of. */
export const DEVELOPED_FORMATS = [CINEMA_DNG, PRORES_RAW];

/** Sensor data that only its maker's software develops. */
export const CLOSED_FORMATS = [
  'ARRIRAW',
  'Blackmagic RAW',
  'Cinema RAW Light',
  'N-RAW',
  'REDCODE',
  'Sony RAW',
];

export const FORMAT_BY_EXTENSION = {
  ari: 'ARRIRAW',
  arx: 'ARRIRAW',
  braw: 'Blackmagic RAW',
  crm: 'Cinema RAW Light',
  dng: CINEMA_DNG,
  nev: 'N-RAW',
  r3d: 'REDCODE',
};

/** Whether a file's name shows that only its camera's proxy is ever played. */
export const playsFromProxy = path =>
  CLOSED_FORMATS.includes(FORMAT_BY_EXTENSION[extensionOf(path)]);

export const isRawFormat = format =>
  DEVELOPED_FORMATS.includes(format) || CLOSED_FORMATS.includes(format);
