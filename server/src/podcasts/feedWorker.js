import workerpool from 'workerpool';
import { readDocument } from './readDocument';

workerpool.worker({ readDocument });
