import { registerHandstamp } from './components/shell/registerHandstamp';
import { routes } from './lib/routes';
import { createProductionServices } from './lib/services/productionServices';

registerHandstamp({ routes, services: createProductionServices() });
