export {eventually} from '../../../dev/world/eventually.js';
export {ok, refused} from './assertions.js';
export {newEmail} from './builders.js';
export {createClient, form} from './client.js';
export {startTestServer, useTestServer} from './testServer.js';
