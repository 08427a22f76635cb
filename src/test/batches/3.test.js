import {declareBatch} from '../support/batch';

declareBatch(__filename);
