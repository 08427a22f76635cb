import {takeOrders} from '../support/takeOrders.js';
import {startUpgradedServer} from './saved.js';

takeOrders(startUpgradedServer());
