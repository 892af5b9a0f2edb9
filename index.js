import { registerHandstamp } from './components/shell/registerHandstamp';
import { routes } from './routes';
import { createProductionServices } from './lib/services/productionServices';

registerHandstamp({ routes, services: createProductionServices() });
