import { z } from 'zod';
import { pageQuery } from './fields';

const filter = z.string().max(700).optional();

export const clipsQuery = pageQuery.extend({ camera: filter, format: filter });
