import workerpool from 'workerpool';
import { decodeText } from '../core/decodeText';

workerpool.worker({ decodeText });
